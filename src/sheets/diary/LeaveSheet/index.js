export { LeaveSheet } from "./LeaveSheet";
