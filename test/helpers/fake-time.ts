import { setImmediate } from "node:timers/promises";

const MAX_WAIT_MS = 30 * 60_000;

/** Fires timers in order and lets promises settle between them. */
export async function advanceUntil(isDone) {
  const deadline = Date.now() + MAX_WAIT_MS;
  for (await setImmediate(); !isDone(); await setImmediate()) {
    if (jest.getTimerCount() === 0)
      throw new Error("isDone is false and no timer is pending");
    if (Date.now() > deadline)
      throw new Error(`isDone is false after ${MAX_WAIT_MS} ms`);
    jest.advanceTimersToNextTimer();
  }
}

/** Advances fake time until `promise` settles, and returns its outcome. */
export async function settlePromise(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await advanceUntil(() => isSettled);
  return promise;
}

export function advanceTime(durationMs) {
  return settlePromise(
    new Promise((resolve) => setTimeout(resolve, durationMs))
  );
}

/** Returns the simulated milliseconds that `action` takes. */
export async function measureSimulatedMs(action) {
  const startedAt = Date.now();
  await settlePromise(action());
  return Date.now() - startedAt;
}
