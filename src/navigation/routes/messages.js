import { ConversationsScreen, MessagesScreen } from "#screens";

const sharedOptions = {
  titleKey: "messages:title",
  audiences: ["doctor", "amhp"],
};

export const messagesRoutes = [
  {
    name: "Conversations",
    path: "/messages",
    component: ConversationsScreen,
    ...sharedOptions,
  },
  {
    name: "DirectMessages",
    path: "/messages/:userId",
    component: MessagesScreen,
    ...sharedOptions,
  },
  {
    name: "AssessmentMessages",
    path: "/assessments/:assessmentId/messages",
    component: MessagesScreen,
    ...sharedOptions,
  },
];
