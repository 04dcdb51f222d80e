export { RejectClaimSheet } from "./RejectClaimSheet";
