export * from "./FormScreen";
export * from "./FormsScreen";
