/** Returns a function that runs one task at a time, in order. */
export function createTaskQueue() {
  let previousTask = Promise.resolve();
  return (task) => {
    const result = previousTask.then(() => task());
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
