export * from "./BookingDetail";
export * from "./RequestList";
