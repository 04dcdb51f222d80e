export { ClaimAmounts } from "./ClaimAmounts";
