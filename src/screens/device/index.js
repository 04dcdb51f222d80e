export { AboutScreen } from "./AboutScreen";
export { LockScreen } from "./LockScreen";
export { RecoveryScreen } from "./RecoveryScreen";
