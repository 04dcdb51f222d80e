export { AssessmentMessagesRow } from "./AssessmentMessagesRow";
