export * from "./WeekdayPicker";
