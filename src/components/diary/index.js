export * from "./DiaryEntryRow";
export * from "./LocationNotice";
export * from "./MonthGrid";
export * from "./WeekGrid";
export * from "./WeekdayPicker";
export * from "./showDiaryToast";
