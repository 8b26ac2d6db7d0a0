import { PermissionsAndroid, Platform } from "react-native";
import { createBlePlxAccess } from "@/bluetooth/ble-plx/ble-plx-access";
import { createBlePlxTransport } from "@/bluetooth/ble-plx/ble-plx-transport";
import { createMemoryStore } from "../helpers/memory-store";
import { createFakeBleManager } from "./fake-ble-manager";

/** The production access and transport over a fake manager and fake Android permissions. */
export function createBleStack({
  apiLevel = 34,
  keyValueStore = createMemoryStore(),
} = {}) {
  const fake = createFakeBleManager();
  const permissions = { isGranted: false, userAnswer: true };
  if (Platform.OS === "android")
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  jest
    .spyOn(PermissionsAndroid, "check")
    .mockImplementation(async () => permissions.isGranted);
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockReset()
    .mockImplementation(
      async () => void (permissions.isGranted = permissions.userAnswer)
    );

  const getManager = jest.fn(() => fake.manager);
  const access = createBlePlxAccess(getManager, keyValueStore);
  return {
    fake,
    permissions,
    getManager,
    keyValueStore,
    access,
    transport: createBlePlxTransport(getManager, access),
  };
}

export async function createPermittedStack() {
  const stack = createBleStack();
  await stack.access.requestPermission();
  return stack;
}
