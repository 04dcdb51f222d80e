export { AssessmentLinks } from "./AssessmentLinks";
