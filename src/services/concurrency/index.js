export { createBackoffTimer } from "./backoffTimer";
export { createMutex } from "./mutex";
