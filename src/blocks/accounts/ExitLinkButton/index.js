export { ExitLinkButton } from "./ExitLinkButton";
