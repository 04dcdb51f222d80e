export { DoctorSummary } from "./DoctorSummary";
