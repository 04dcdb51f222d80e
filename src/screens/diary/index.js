export * from "./DiaryScreen";
