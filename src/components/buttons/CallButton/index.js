export { CallButton } from "./CallButton";
