export * from "./CloseAccountSheet";
