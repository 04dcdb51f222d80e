export { HoldingExtensionSheet } from "./HoldingExtensionSheet";
