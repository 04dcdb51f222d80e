export { EmailPreferences } from "./EmailPreferences";
