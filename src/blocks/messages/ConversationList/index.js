export { ConversationList } from "./ConversationList";
