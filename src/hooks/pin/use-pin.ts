import { useEffect } from "react";
import { useStore } from "zustand";
import { useAppContext } from "@/context/AppProvider";
import { countAttemptsBeforeLockout } from "@/domain/pin";
import { useCountdown } from "../app/use-countdown";

export function useGateStatus() {
  return useStore(useAppContext().pinStore, (state) => state.gateStatus);
}

export function useIsPinEnabled() {
  return useStore(useAppContext().pinStore, (state) => state.record !== null);
}

export function usePinActions() {
  return useStore(useAppContext().pinStore, (state) => state.actions);
}

export function usePinLockout() {
  const record = useStore(useAppContext().pinStore, (state) => state.record);
  const { refreshLockout } = usePinActions();
  const remainingSeconds = useCountdown(record?.lockedUntil ?? null);

  useEffect(() => {
    if (remainingSeconds > 0) void refreshLockout();
  }, [remainingSeconds, refreshLockout]);

  return {
    remainingSeconds,
    remainingAttempts: record ? countAttemptsBeforeLockout(record) : 0,
  };
}
