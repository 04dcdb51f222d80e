export { AssessmentStatusBadge } from "./AssessmentStatusBadge";
