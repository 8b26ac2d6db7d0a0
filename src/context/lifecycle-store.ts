import { millisecondsInMinute } from "date-fns/constants";
import { createStore } from "zustand/vanilla";

type LifecycleState = {
  /** True once the settings, the PIN state and the records are known. */
  isLoaded: boolean;
  isForeground: boolean;
  /** Advances once a minute in the foreground. */
  now: number;
  actions: {
    markLoaded: () => void;
    enterForeground: () => void;
    enterBackground: () => void;
  };
};

export function createLifecycleStore() {
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<LifecycleState>()((set) => {
    function updateNow(): void {
      const now = Date.now();
      clearTimeout(minuteTimer);
      minuteTimer = setTimeout(
        updateNow,
        millisecondsInMinute - (now % millisecondsInMinute)
      );
      set({ now });
    }

    return {
      isLoaded: false,
      isForeground: true,
      now: Date.now(),
      actions: {
        markLoaded: () => set({ isLoaded: true }),
        enterForeground: () => {
          updateNow();
          set({ isForeground: true });
        },
        enterBackground: () => {
          clearTimeout(minuteTimer);
          set({ isForeground: false });
        },
      },
    };
  });
}
