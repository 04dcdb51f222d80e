export { EditAssessmentSheet } from "./EditAssessmentSheet";
