export { BookingMenuSheet } from "./BookingMenuSheet";
