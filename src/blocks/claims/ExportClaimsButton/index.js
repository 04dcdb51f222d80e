export { ExportClaimsButton } from "./ExportClaimsButton";
