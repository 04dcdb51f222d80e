export { AssessmentBookingRow } from "./AssessmentBookingRow";
