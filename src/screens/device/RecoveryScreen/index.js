export { RecoveryScreen } from "./RecoveryScreen";
