export { ConversationsButton } from "./ConversationsButton";
