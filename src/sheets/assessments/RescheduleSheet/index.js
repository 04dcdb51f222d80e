export { RescheduleSheet } from "./RescheduleSheet";
