export { DiaryEntryRow } from "./DiaryEntryRow";
