export { SelectableDoctorCard } from "./SelectableDoctorCard";
