export * from "./BookingScreen";
export * from "./RequestsScreen";
