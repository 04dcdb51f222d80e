export { AssessmentScreen } from "./AssessmentScreen";
