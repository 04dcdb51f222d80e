export { DoctorBookingActions } from "./DoctorBookingActions";
