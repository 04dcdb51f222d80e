export { OrganisationSettingsScreen } from "./OrganisationSettingsScreen";
