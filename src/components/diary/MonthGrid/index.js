export { MonthGrid } from "./MonthGrid";
