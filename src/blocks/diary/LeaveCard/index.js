export { LeaveCard } from "./LeaveCard";
