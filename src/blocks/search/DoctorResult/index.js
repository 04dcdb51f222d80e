export { DoctorResult } from "./DoctorResult";
