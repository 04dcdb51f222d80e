export { EmailPreferencesScreen } from "./EmailPreferencesScreen";
