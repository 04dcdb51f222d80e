import {
  captureQueryStates,
  captureScreen,
  createTeam,
  getSeededUser,
  test,
  VIEWPORTS,
} from "../support";

test("conversations", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Doctor"), "/messages");
  const threadCard = page.getByRole("button", { name: /Ask the desk/ });
  await threadCard.waitFor();
  await captureScreen(page, "messages/list");

  await threadCard.click();
  await page.getByText("Is there parking on site?").waitFor();
  await captureScreen(page, "messages/thread");

  await page.getByRole("button", { name: "Call someone" }).click();
  await captureScreen(page, "messages/call");
});

test("conversation beside the list", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Doctor"), "/messages", {
    viewport: VIEWPORTS.desktop,
  });
  await page.getByRole("button", { name: /That's fine/ }).click();
  await page.getByRole("log").waitFor();
  await captureScreen(page, "messages/split", { variantNames: ["1440"] });
});

test("no messages", async ({ openApp }) => {
  const { amhp, doctors } = await createTeam({
    doctorNames: ["Siân O'Brien-Łukasiewicz Featherstonehaugh"],
  });
  const page = await openApp(amhp, "/messages");
  await page.getByText("No messages yet").waitFor();
  await captureScreen(page, "messages/list-empty");

  await page.goto(`/messages/${doctors[0].id}`);
  await page.getByText(/Only the two of you/).waitFor();
  await captureScreen(page, "messages/direct-empty");
});

test("conversation list states", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Doctor"));
  await captureQueryStates(page, "messages/list", {
    path: "/messages",
    apiPath: "/conversations",
  });
});

test("direct message states", async ({ openApp }) => {
  const { amhp, doctors } = await createTeam();
  const page = await openApp(amhp);
  await captureQueryStates(page, "messages/direct", {
    path: `/messages/${doctors[0].id}`,
    apiPath: "/users",
  });
});
