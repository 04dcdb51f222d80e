export { WeekdayLabels } from "./WeekdayLabels";
