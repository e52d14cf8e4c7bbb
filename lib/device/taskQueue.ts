/** Returns a function that runs tasks one after another, whether or not earlier ones failed. */
export function createTaskQueue(): (task: () => Promise<void>) => Promise<void> {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
