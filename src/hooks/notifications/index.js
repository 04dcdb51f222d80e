export * from "./useNotifications";
