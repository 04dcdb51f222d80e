export { ClaimScreen } from "./ClaimScreen";
