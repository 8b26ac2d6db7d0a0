import { useEffect, useState } from "react";
import { useIsForeground } from "./use-lifecycle";

const TICK_INTERVAL_MS = 250;

/** Whole seconds until `endsAt`, rounded up; 0 once it has passed or when it is null. */
export function useCountdown(endsAt: number | null): number {
  const isForeground = useIsForeground();
  const [tick, setTick] = useState(() => ({
    endsAt,
    seconds: getRemainingSeconds(endsAt),
  }));
  if (tick.endsAt !== endsAt)
    setTick({ endsAt, seconds: getRemainingSeconds(endsAt) });
  const isRunning = isForeground && tick.seconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      const seconds = getRemainingSeconds(endsAt);
      setTick((previous) =>
        previous.seconds === seconds ? previous : { endsAt, seconds }
      );
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  return tick.seconds;
}

function getRemainingSeconds(endsAt: number | null): number {
  return endsAt === null ? 0 : (
      Math.max(0, Math.ceil((endsAt - Date.now()) / 1000))
    );
}
