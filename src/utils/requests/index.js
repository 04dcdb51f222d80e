export * from "./bookings";
export * from "./schemas";
