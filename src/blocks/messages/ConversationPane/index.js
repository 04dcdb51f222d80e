export { ConversationPane } from "./ConversationPane";
