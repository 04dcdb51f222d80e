export { DoctorBadges } from "./DoctorBadges";
