export { ClaimStatusBadge } from "./ClaimStatusBadge";
