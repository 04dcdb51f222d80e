export * from "./accountFields";
export { OutcomeCard } from "./OutcomeCard";
export { QrCode } from "./QrCode";
export { RecoveryCodesCard } from "./RecoveryCodesCard";
export { SecretText } from "./SecretText";
export { TaskHeading } from "./TaskHeading";
export { WelcomeHeader } from "./WelcomeHeader";
