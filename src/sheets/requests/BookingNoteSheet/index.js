export { BookingNoteSheet } from "./BookingNoteSheet";
