export { ClaimPane } from "./ClaimPane";
