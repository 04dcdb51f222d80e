export * from "./crashReports";
