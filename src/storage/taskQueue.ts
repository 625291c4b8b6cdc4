type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A rejection affects only its task. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
