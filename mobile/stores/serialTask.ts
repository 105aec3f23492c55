/**
 * Returns a function that runs `task`, one execution at a time. Calls made before an execution
 * starts share it, so each caller awaits an execution that began after its call.
 */
export function createSerialTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  let queued: Promise<Result> | null = null;

  function startTask(): Promise<Result> {
    queued = null;
    return task();
  }

  return () => {
    queued ??= previous.then(startTask, startTask);
    previous = queued;
    return queued;
  };
}
