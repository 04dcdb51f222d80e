export { RequestBookingSheet } from "./RequestBookingSheet";
