export * from "./useLinks";
export * from "./useOldestDataTime";
export * from "./useOutbox";
export { UserDataProvider } from "./UserDataProvider";
export { useRealtimeEvent } from "./useRealtime";
export * from "./useRefetchTriggers";
export * from "./useServices";
export * from "./useSession";
export * from "./useTheme";
