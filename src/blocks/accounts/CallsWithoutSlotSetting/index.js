export { CallsWithoutSlotSetting } from "./CallsWithoutSlotSetting";
