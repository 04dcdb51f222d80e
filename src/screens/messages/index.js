export * from "./ConversationsScreen";
export * from "./MessagesScreen";
