import { useStore } from "zustand";
import { useAppContext } from "@/context/AppProvider";

export function useSettings() {
  return useStore(useAppContext().settingsStore);
}
