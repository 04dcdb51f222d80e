export { ClaimFields } from "./ClaimFields";
