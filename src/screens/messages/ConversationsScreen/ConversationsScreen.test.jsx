import { screen, userEvent } from "@testing-library/react-native";

import {
  createId,
  createTestServer,
  renderScreen,
  setWindowWidth,
} from "#testing";

import { ConversationsScreen } from "./ConversationsScreen";

const DOCTOR = { id: createId(), name: "Priya Nair", role: "doctor" };
const DIRECT_CONVERSATION = {
  peer: DOCTOR,
  unreadCount: 2,
  lastMessage: { text: "On my way" },
};
const THREAD = {
  assessment: {
    id: createId(),
    serviceUserInitials: "JM",
    localRef: "LAM-20417",
  },
};

function renderConversations(conversations) {
  const server = createTestServer({ user: { role: "amhp" } });
  server.addRecords("/conversations", conversations);
  server.setResponse("getDirectConversation", {
    recipients: [DOCTOR],
    canSend: true,
  });
  return renderScreen(ConversationsScreen, { server });
}

test("an empty list offers the next step", async () => {
  await renderConversations([]);

  expect(
    await screen.findByRole("button", { name: "Find a doctor" })
  ).toBeOnTheScreen();
});

test("a conversation shows its last message and unread count", async () => {
  await renderConversations([DIRECT_CONVERSATION]);

  expect(
    await screen.findByRole("button", { name: /Dr Priya Nair/ })
  ).toHaveTextContent(/On my way.*2 new/);
});

test.each([
  [/Dr Priya Nair/, "DirectMessages", { userId: DOCTOR.id }],
  [
    /JM · LAM-20417/,
    "AssessmentMessages",
    { assessmentId: THREAD.assessment.id },
  ],
])("%s opens %s", async (label, name, params) => {
  const { navigation } = await renderConversations([
    DIRECT_CONVERSATION,
    THREAD,
  ]);

  await userEvent.press(await screen.findByRole("button", { name: label }));

  expect(navigation.getCurrentRoute()).toMatchObject({ name, params });
});

test("the wide layout opens a conversation beside the list", async () => {
  await setWindowWidth(1440);
  await renderConversations([DIRECT_CONVERSATION]);

  await userEvent.press(
    await screen.findByRole("button", { name: /Dr Priya Nair/ })
  );

  expect(await screen.findByLabelText("Message")).toBeVisible();
});
