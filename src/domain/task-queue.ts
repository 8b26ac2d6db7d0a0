/** Returns a function that runs tasks one at a time, in the order of the calls. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task);
    // A rejection reaches its own caller through `result` and must not fail later tasks.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
