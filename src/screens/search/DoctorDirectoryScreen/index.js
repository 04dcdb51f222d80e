export { DoctorDirectoryScreen } from "./DoctorDirectoryScreen";
