export * from "./AvailableNowSheet";
export * from "./CancelLeaveSheet";
export * from "./ExtendSeriesButton";
export * from "./LeaveSheet";
export * from "./SlotSheet";
