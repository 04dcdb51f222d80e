export { CallRecipientsButton } from "./CallRecipientsButton";
