import { screen, waitFor } from "@testing-library/react-native";

import { AssessmentFormsRow } from "#blocks";
import {
  createId,
  createTestServer,
  pressButton,
  renderScreen,
} from "#testing";

import { FormsScreen } from "./FormsScreen";

function createFormItem(group, status, fields) {
  return {
    group,
    status,
    templateCode: "A4",
    title: "Section 2 recommendation",
    serviceUserInitials: "JM",
    localRef: "LAM-20417",
    creatorName: "Tunde Okafor",
    creatorRole: "doctor",
    ...fields,
  };
}

function createServerWithTemplates() {
  const server = createTestServer();
  server.setResponse("listFormTemplates", {
    items: [
      { code: "A2", title: "Section 2 application", signerRole: "amhp" },
      { code: "A4", title: "Section 2 recommendation", signerRole: "doctor" },
    ],
  });
  return server;
}

test("groups forms under headings", async () => {
  const server = createTestServer();
  server.addRecords("/forms", [
    createFormItem("sharedWithMe", "shared", { isAwaitingMySignature: true }),
    createFormItem("drafts", "draft"),
    createFormItem("signed", "signed"),
  ]);

  await renderScreen(FormsScreen, { server });

  expect(await screen.findByText("To sign")).toBeOnTheScreen();
  for (const name of ["Shared with me", "Drafts", "Signed"]) {
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  }
});

test("says what to do when there are no forms", async () => {
  await renderScreen(FormsScreen);

  expect(await screen.findByText("No forms yet")).toBeOnTheScreen();
});

test("says why the list was refused", async () => {
  const server = createTestServer();
  server.setError("listForms", { status: 403, code: "forms_disabled" });

  await renderScreen(FormsScreen, { server });

  expect(
    await screen.findByText(/Forms have been switched off/)
  ).toBeOnTheScreen();
});

test("shows a newly shared form without a refresh", async () => {
  const { server } = await renderScreen(FormsScreen);
  await screen.findByText("No forms yet");
  server.addRecords("/forms", [createFormItem("sharedWithMe", "shared")]);

  await server.emitEvent("form:shared");

  expect(await screen.findByText("JM · LAM-20417")).toBeOnTheScreen();
});

test("starts a form for the chosen assessment and opens it", async () => {
  const server = createServerWithTemplates();
  const [assessment] = server.addRecords("/assessments", [
    { status: "booked", localRef: "LAM-20417" },
  ]);
  const { navigation } = await renderScreen(FormsScreen, { server });

  await pressButton("New form");
  await pressButton(/LAM-20417/);
  await pressButton(/^A4/);

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Form"));
  expect(server.getCalls("createForm")).toMatchObject([
    { body: { assessmentId: assessment.id, templateCode: "A4" } },
  ]);
});

test("offers only the templates of the user's role", async () => {
  await renderScreen(FormsScreen, {
    server: createServerWithTemplates(),
    params: { assessmentId: createId() },
  });

  await pressButton("New form");

  expect(await screen.findByRole("button", { name: /^A4/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^A2/ })).toBeNull();
});

test.each([
  [[], "None yet"],
  [
    [
      createFormItem("signed", "signed"),
      createFormItem("drafts", "draft"),
      createFormItem("void", "void"),
    ],
    "1 of 2 signed",
  ],
  [
    [createFormItem("sharedWithMe", "shared", { isAwaitingMySignature: true })],
    "1 to sign",
  ],
])(
  "the assessment's row summarises its forms (%#)",
  async (forms, expected) => {
    const server = createTestServer();
    server.addRecords("/forms", forms);

    await renderScreen(<AssessmentFormsRow assessmentId={createId()} />, {
      server,
    });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  }
);
