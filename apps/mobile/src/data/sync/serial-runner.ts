/** Returns a function that runs task, never twice at once. All calls made during a run share one following run. */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startTask(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startTask, startTask);
    }
    return lastRun;
  };
}
