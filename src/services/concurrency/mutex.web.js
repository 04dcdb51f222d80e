import { createTaskQueue } from "./taskQueue";

/** Returns a function that runs one task at a time across the site's tabs. */
export function createMutex(lockName) {
  // The Web Locks API is missing outside a secure context.
  if (!navigator.locks) return createTaskQueue();
  return (task) => navigator.locks.request(`tercet:${lockName}`, () => task());
}
