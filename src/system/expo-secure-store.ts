import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";
import type { SecureStore } from "./storage";

export const expoSecureStore: SecureStore = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) =>
    setItemAsync(key, value, {
      keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  removeItem: (key) => deleteItemAsync(key),
};
