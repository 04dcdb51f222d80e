export { EditClaimScreen } from "./EditClaimScreen";
export { NewClaimScreen } from "./NewClaimScreen";
