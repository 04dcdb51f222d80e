import { screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  createId,
  createTestServer,
  renderScreen,
  setIsOffline,
} from "#testing";

import { MessagesScreen } from "./MessagesScreen";

const AMHP = {
  id: createId(),
  name: "Alex Morgan",
  role: "amhp",
  phones: ["+447700900123"],
};

async function renderConversation(conversation) {
  const server = createTestServer({ user: { role: "doctor" } });
  server.setResponse("getDirectConversation", {
    recipients: [AMHP],
    canSend: true,
    ...conversation,
  });
  server.setResponse("listDirectMessages", { items: [] });
  await renderScreen(MessagesScreen, { server, params: { userId: AMHP.id } });
  await screen.findByText("No messages yet");
  return server;
}

async function receiveMessage(server, text) {
  server.setResponse("listDirectMessages", {
    items: [
      {
        id: createId(),
        sequence: 1,
        senderId: AMHP.id,
        senderName: AMHP.name,
        text,
      },
    ],
  });
  await server.emitEvent("message:created", { conversationId: createId() });
}

async function sendText(text) {
  await userEvent.type(screen.getByLabelText("Message"), text);
  await userEvent.press(screen.getByRole("button", { name: "Send message" }));
}

test("sending a message clears the input", async () => {
  const server = await renderConversation();

  await sendText(" Parking now ");

  await waitFor(() =>
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("")
  );
  expect(server.getCalls("sendDirectMessage")).toMatchObject([
    { body: { text: "Parking now" } },
  ]);
});

test("a quick reply is sent in one tap", async () => {
  const server = await renderConversation();

  await userEvent.press(
    screen.getByRole("button", { name: "Send: Running 15 minutes late" })
  );

  await waitFor(() =>
    expect(server.getCalls("sendDirectMessage")).toMatchObject([
      { body: { text: "Running 15 minutes late" } },
    ])
  );
});

test("a message that cannot be sent offline is kept", async () => {
  await renderConversation();
  await setIsOffline(true);

  await sendText("Parking now");

  expect(
    await screen.findByText("You're offline — try again when connected")
  ).toBeVisible();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Parking now");
});

test("an incoming message appears without a reload", async () => {
  const server = await renderConversation();

  await receiveMessage(server, "Use the side entrance");

  expect(await screen.findByText("Use the side entrance")).toBeOnTheScreen();
});

test("an unread message on screen is marked as read", async () => {
  const server = await renderConversation({ unreadCount: 1 });

  await receiveMessage(server, "Use the side entrance");

  await waitFor(() =>
    expect(server.getCalls("markDirectMessagesRead")).toMatchObject([
      { body: { sequence: 1 } },
    ])
  );
});

test("a closed conversation explains why it has no input", async () => {
  await renderConversation({ canSend: false });

  expect(screen.getByText(/no longer active/)).toBeVisible();
  expect(screen.queryByLabelText("Message")).toBeNull();
});

test("each of several recipients can be called", async () => {
  const doctor = {
    ...AMHP,
    id: createId(),
    name: "Tunde Okafor",
    role: "doctor",
  };
  await renderConversation({ recipients: [AMHP, doctor] });

  await userEvent.press(screen.getByRole("button", { name: "Call someone" }));

  expect(
    screen.getByRole("button", { name: "Call Dr Tunde Okafor" })
  ).toBeVisible();
});
