export { ClaimInboxScreen } from "./ClaimInboxScreen";
