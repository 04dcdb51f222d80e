export { ApplicationStatus } from "./ApplicationStatus";
