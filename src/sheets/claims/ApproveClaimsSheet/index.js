export { ApproveClaimsSheet } from "./ApproveClaimsSheet";
