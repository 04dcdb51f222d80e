export { NewAssessmentSheet } from "./NewAssessmentSheet";
