export * from "./AvailableNowSheet";
export * from "./ExtendSeriesButton";
export * from "./LeaveSheet";
export * from "./SlotSheet";
