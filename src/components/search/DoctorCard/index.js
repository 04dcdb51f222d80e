export { DoctorCard } from "./DoctorCard";
