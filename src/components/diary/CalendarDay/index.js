export { CalendarDay } from "./CalendarDay";
