export { ClaimDetails } from "./ClaimDetails";
