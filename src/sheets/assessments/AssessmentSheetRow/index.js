export { AssessmentSheetRow } from "./AssessmentSheetRow";
