export { OrganisationToggles } from "./OrganisationToggles";
