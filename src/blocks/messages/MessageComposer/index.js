export { MessageComposer } from "./MessageComposer";
