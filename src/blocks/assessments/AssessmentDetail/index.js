export { AssessmentDetail } from "./AssessmentDetail";
