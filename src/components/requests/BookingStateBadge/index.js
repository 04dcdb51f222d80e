export { BookingStateBadge } from "./BookingStateBadge";
