export { AlertPermissionNotice } from "./AlertPermissionNotice";
