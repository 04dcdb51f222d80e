export { CancelAssessmentSheet } from "./CancelAssessmentSheet";
