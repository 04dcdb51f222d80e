export * from "./accountFields";
export { AccountFormActions } from "./AccountFormActions";
export { InvalidLinkCard } from "./InvalidLinkCard";
export { OutcomeCard } from "./OutcomeCard";
export { SecretText } from "./SecretText";
export { WelcomeHeader } from "./WelcomeHeader";
