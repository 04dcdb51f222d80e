export { DiaryScreen } from "./DiaryScreen";
