export * from "./AssessmentMessagesRow";
export * from "./CallRecipientsButton";
export * from "./ConversationList";
export * from "./ConversationPane";
export * from "./ConversationsButton";
export * from "./MessageComposer";
export * from "./MessageList";
