export { PhoneBookingSearchSheet } from "./PhoneBookingSearchSheet";
