/**
 * Returns `enqueueTask(task)`, which starts `task` after all earlier tasks have
 * settled and returns its result.
 */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller handles the rejection through `result`.
    lastTask = result.catch(() => {});
    return result;
  };
}
