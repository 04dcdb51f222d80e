export { ClaimHistory } from "./ClaimHistory";
