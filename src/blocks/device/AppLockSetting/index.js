export { AppLockSetting } from "./AppLockSetting";
