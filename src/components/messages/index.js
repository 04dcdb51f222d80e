export * from "./ConversationCard";
export * from "./MessageBubble";
