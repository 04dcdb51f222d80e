export { RecoveryCodesCard } from "./RecoveryCodesCard";
