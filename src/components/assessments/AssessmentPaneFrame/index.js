export { AssessmentPaneFrame } from "./AssessmentPaneFrame";
