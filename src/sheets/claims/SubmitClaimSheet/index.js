export { SubmitClaimSheet } from "./SubmitClaimSheet";
