export { RequestSummary } from "./RequestSummary";
