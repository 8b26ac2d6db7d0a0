import { useEffect, useState } from "react";
import { useIsForeground } from "./use-lifecycle";

const TICK_INTERVAL_MS = 250;

function getRemainingSeconds(endsAt: number | null): number {
  return endsAt === null ? 0 : (
      Math.max(0, Math.ceil((endsAt - Date.now()) / 1000))
    );
}

/** Whole seconds until `endsAt`, rounded up; 0 once it has passed or when it is null. */
export function useCountdown(endsAt: number | null): number {
  const isForeground = useIsForeground();
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(endsAt));

  // The phone's clock can be changed while the app is in the background.
  const inputKey = `${endsAt}/${isForeground}`;
  const [previousInputKey, setPreviousInputKey] = useState(inputKey);
  if (inputKey !== previousInputKey) {
    setPreviousInputKey(inputKey);
    setSeconds(getRemainingSeconds(endsAt));
  }

  const isRunning = isForeground && seconds > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setSeconds(getRemainingSeconds(endsAt)),
      TICK_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  return seconds;
}
