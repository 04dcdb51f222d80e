export * from "./AvailableNowCard";
export * from "./DiaryCalendar";
export * from "./DiaryDay";
export * from "./EndingSeriesList";
export * from "./LeaveCard";
export * from "./LiveLocationReporter";
export * from "./LiveLocationSetting";
export * from "./SlotCorrection";
