export { CancelLeaveSheet } from "./CancelLeaveSheet";
