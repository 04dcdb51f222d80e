export * from "./accountFields";
export { AccountFormActions } from "./AccountFormActions";
export { OutcomeCard } from "./OutcomeCard";
export { QrCode } from "./QrCode";
export { RecoveryCodesCard } from "./RecoveryCodesCard";
export { SecretText } from "./SecretText";
export { TaskHeading } from "./TaskHeading";
export { WelcomeHeader } from "./WelcomeHeader";
