export const PIN_LENGTH = 4;

const GATE_TIMEOUT_MS = 60_000;
const LOCKOUT_ATTEMPT_COUNT = 5;
const FIRST_LOCKOUT_MS = 60_000;
const MAX_LOCKOUT_MS = 15 * 60_000;

export type PinRecord = {
  /** Binds the record to one install, because the iOS Keychain outlives a reinstall. */
  installId: string;
  pinHash: string;
  pinSalt: string;
  failedAttempts: number;
  lockedUntil: number | null;
};

function getLockoutDurationMs(failedAttempts: number): number {
  if (failedAttempts < LOCKOUT_ATTEMPT_COUNT) return 0;
  return Math.min(
    FIRST_LOCKOUT_MS * 2 ** (failedAttempts - LOCKOUT_ATTEMPT_COUNT),
    MAX_LOCKOUT_MS
  );
}

export function addFailedAttempt(record: PinRecord, now: number): PinRecord {
  const failedAttempts = record.failedAttempts + 1;
  const durationMs = getLockoutDurationMs(failedAttempts);
  return {
    ...record,
    failedAttempts,
    lockedUntil: durationMs > 0 ? now + durationMs : null,
  };
}

/** Shortens a lockout that a clock moved back made longer than its penalty. */
export function capLockout(record: PinRecord, now: number): PinRecord {
  const latestEnd = now + getLockoutDurationMs(record.failedAttempts);
  return record.lockedUntil !== null && record.lockedUntil > latestEnd ?
      { ...record, lockedUntil: latestEnd }
    : record;
}

export function getRemainingLockoutMs(record: PinRecord, now: number): number {
  const { lockedUntil } = capLockout(record, now);
  return lockedUntil === null ? 0 : Math.max(0, lockedUntil - now);
}

export function countAttemptsBeforeLockout(record: PinRecord): number {
  return Math.max(0, LOCKOUT_ATTEMPT_COUNT - record.failedAttempts);
}

/** A negative interval means that the clock was moved back, and locks too. */
export function shouldLockAfterBackground(elapsedMs: number): boolean {
  return elapsedMs < 0 || elapsedMs >= GATE_TIMEOUT_MS;
}
