export { DoctorDetails } from "./DoctorDetails";
