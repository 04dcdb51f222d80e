export { HoldingPowerSheet } from "./HoldingPowerSheet";
