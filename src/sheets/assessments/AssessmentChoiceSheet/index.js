export { AssessmentChoiceSheet } from "./AssessmentChoiceSheet";
