export { AssessmentList } from "./AssessmentList";
