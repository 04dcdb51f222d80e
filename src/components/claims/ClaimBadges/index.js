export { ClaimBadges } from "./ClaimBadges";
