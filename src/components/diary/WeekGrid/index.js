export { WeekGrid } from "./WeekGrid";
