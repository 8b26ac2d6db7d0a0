import type { DiffuserError } from "./diffuser-error";

export const TIMED_OUT = Symbol("timed out");

export type CancellationScope = ReturnType<typeof createCancellationScope>;

/** Owns timed waits, so that one `cancel` rejects them all and clears their timers. */
export function createCancellationScope() {
  const cancelCallbacks = new Set<(error: DiffuserError) => void>();
  let cancelError: DiffuserError | null = null;

  function waitFor<T>(
    promise: Promise<T>,
    timeoutMs: number
  ): Promise<T | typeof TIMED_OUT> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => settleWith(resolve)(TIMED_OUT), timeoutMs);
      const onCancel = settleWith(reject);

      function settleWith<Value>(callback: (value: Value) => void) {
        return (value: Value) => {
          clearTimeout(timer);
          cancelCallbacks.delete(onCancel);
          callback(value);
        };
      }

      cancelCallbacks.add(onCancel);
      if (cancelError) onCancel(cancelError);
      promise.then(settleWith(resolve), onCancel);
    });
  }

  return {
    waitFor,
    sleep: async (durationMs: number): Promise<void> => {
      await waitFor(new Promise<never>(() => undefined), durationMs);
    },
    isCancelled: () => cancelError !== null,
    assertActive: (): void => {
      if (cancelError) throw cancelError;
    },
    /** The first `error` is kept. */
    cancel: (error: DiffuserError): void => {
      cancelError ??= error;
      for (const callback of [...cancelCallbacks]) callback(cancelError);
    },
  };
}
