// The phone has one JavaScript runtime, so a queue is enough to exclude tasks.
export { createTaskQueue as createMutex } from "./taskQueue";
