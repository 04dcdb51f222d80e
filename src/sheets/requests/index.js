export * from "./BookingNoteSheet";
