export { OrganisationRates } from "./OrganisationRates";
