export { DiaryCalendar } from "./DiaryCalendar";
