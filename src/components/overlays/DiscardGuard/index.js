export { DiscardGuard } from "./DiscardGuard";
