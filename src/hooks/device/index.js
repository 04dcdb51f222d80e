export * from "./useAppLock";
export * from "./useCrashReporter";
export * from "./usePush";
