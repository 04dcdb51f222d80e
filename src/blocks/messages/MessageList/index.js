export { MessageList } from "./MessageList";
