import { useStore } from "zustand";
import { useAppContext } from "@/context/AppProvider";

export function useIsLoaded() {
  return useStore(useAppContext().lifecycleStore, (state) => state.isLoaded);
}

export function useIsForeground() {
  return useStore(
    useAppContext().lifecycleStore,
    (state) => state.isForeground
  );
}

/** The current time, to the minute. */
export function useNow() {
  return useStore(useAppContext().lifecycleStore, (state) => state.now);
}

export function useRestartApp() {
  return useAppContext().restartApp;
}
