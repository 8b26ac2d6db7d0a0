import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useAppContext } from "@/context/AppProvider";
import type { RangeStatus } from "@/domain/signal-strength";
import { useIsForeground } from "../app/use-lifecycle";
import { useBluetoothStatus } from "./use-bluetooth";

export type DisplayedRange = RangeStatus | "checking" | "unchecked";

export function useRange(id: string): DisplayedRange {
  return useStore(
    useAppContext().rangeStore,
    (state) => state.ranges[id] ?? (state.isChecking ? "checking" : "unchecked")
  );
}

/** Scans on focus, never prompting. Returns the handler for pull-to-refresh. */
export function useRangeCheck(): () => void {
  const { checkRanges } = useStore(
    useAppContext().rangeStore,
    (state) => state.actions
  );
  const isForeground = useIsForeground();
  const canScan = useBluetoothStatus() === "ready" && isForeground;

  useFocusEffect(
    useCallback(() => {
      if (canScan) void checkRanges({ isLowPriority: true });
    }, [canScan, checkRanges])
  );

  return () => {
    if (canScan) void checkRanges({ isLowPriority: false });
  };
}
