export { DoctorsByName } from "./DoctorsByName";
