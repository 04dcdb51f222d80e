export { AssessmentsScreen } from "./AssessmentsScreen";
