export * from "./LocationNotice";
