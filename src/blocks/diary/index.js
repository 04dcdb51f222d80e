export * from "./LiveLocationReporter";
export * from "./LiveLocationSetting";
