export { ApplicationFields } from "./ApplicationFields";
