export { AlertPermissionNotice } from "./AlertPermissionNotice";
export { AppLockSetting } from "./AppLockSetting";
