export { MarkClaimsPaidSheet } from "./MarkClaimsPaidSheet";
