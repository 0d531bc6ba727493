/** Returns enqueueTask(task), which starts each task after the previous one has settled. */
export function createTaskQueue() {
  let previousTask = Promise.resolve();
  return function enqueueTask(task) {
    previousTask = previousTask.then(task, task);
    return previousTask;
  };
}
