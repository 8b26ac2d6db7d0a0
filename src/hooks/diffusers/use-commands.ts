import { useStore } from "zustand";
import { useAppContext } from "@/context/AppProvider";
import type { CommandType } from "@/context/command-store";

export function useCommands() {
  return useStore(useAppContext().commandStore, (state) => state.actions);
}

export function useIsCommandRunning(id: string, type: CommandType) {
  return useStore(
    useAppContext().commandStore,
    (state) => state.runningCommands[id]?.includes(type) ?? false
  );
}
