export { DiaryDay } from "./DiaryDay";
