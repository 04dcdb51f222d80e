export { DoctorClaimList } from "./DoctorClaimList";
