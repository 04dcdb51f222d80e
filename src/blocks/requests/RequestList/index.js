export { RequestList } from "./RequestList";
