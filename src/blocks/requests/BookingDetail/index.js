export { BookingDetail } from "./BookingDetail";
