/**
 * Returns a function that runs one task at a time, in order. Where the Web
 * Locks API exists, it also excludes the site's other tabs by `lockName`.
 */
export function createMutex(lockName) {
  const locks = globalThis.navigator?.locks;
  if (locks) return (task) => locks.request(`tercet:${lockName}`, () => task());

  let previousTask = Promise.resolve();
  return (task) => {
    const result = previousTask.then(() => task());
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
