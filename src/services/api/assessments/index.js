export * from "./assessments";
export * from "./bookings";
