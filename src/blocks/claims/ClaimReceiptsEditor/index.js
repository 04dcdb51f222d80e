export { ClaimReceiptsEditor } from "./ClaimReceiptsEditor";
