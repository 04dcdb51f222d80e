export { BookingScreen } from "./BookingScreen";
