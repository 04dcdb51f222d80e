export * from "./notificationText";
