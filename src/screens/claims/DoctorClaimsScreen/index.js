export { DoctorClaimsScreen } from "./DoctorClaimsScreen";
