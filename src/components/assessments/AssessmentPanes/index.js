export { AssessmentPanes } from "./AssessmentPanes";
