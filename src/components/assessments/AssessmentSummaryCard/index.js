export { AssessmentSummaryCard } from "./AssessmentSummaryCard";
