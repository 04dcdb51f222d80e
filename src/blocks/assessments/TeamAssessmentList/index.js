export { TeamAssessmentList } from "./TeamAssessmentList";
