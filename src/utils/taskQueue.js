/** Returns `enqueueTask(task)`, which runs async tasks one at a time and returns each result. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller handles a rejection. It must not stop the later tasks.
    lastTask = result.catch(() => {});
    return result;
  };
}
