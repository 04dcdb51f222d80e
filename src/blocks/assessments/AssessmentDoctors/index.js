export { AssessmentDoctors } from "./AssessmentDoctors";
