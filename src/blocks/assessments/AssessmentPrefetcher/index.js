export { AssessmentPrefetcher } from "./AssessmentPrefetcher";
