export * from "./PrivacyScreen";
