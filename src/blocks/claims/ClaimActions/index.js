export { ClaimActions } from "./ClaimActions";
