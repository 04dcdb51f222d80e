export { ConversationCard } from "./ConversationCard";
