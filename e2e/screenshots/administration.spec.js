import { randomUUID } from "node:crypto";

import {
  captureQueryStates,
  captureScreen,
  createTeam,
  getSeededUser,
  test,
} from "../support";

// A change of layout closes a sheet that a list's toolbar opened.
const PHONE_VARIANTS = { variantNames: ["light", "dark", "contrast", "320"] };

const getButton = (page, name) =>
  page.getByRole("button", { name, exact: true });

async function captureWhenShown(page, text, name, options) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `administration/${name}`, options);
}

async function captureSheet(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, `administration/${name}`);
  await page.keyboard.press("Escape");
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

async function openMember(openApp, search) {
  const admin = await getSeededUser("Admin");
  const { items } = await admin.api.get(`/members?search=${search}`);
  return openApp(admin, `/members/${items[0].id}`);
}

test("members", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Admin"), "/members");
  await captureWhenShown(page, "Dr Leila Haddad", "members-pending");
  await page.getByRole("tab", { name: "Active", exact: true }).click();
  await captureWhenShown(page, "Alex Morgan", "members-active");
  await captureSheet(page, "Add person", "add-member");
  await page.getByRole("textbox").fill("nobody");
  await captureWhenShown(page, "No members match", "members-empty");
});

test("invitations", async ({ openApp }) => {
  const { admin } = await createTeam({ doctorNames: [] });
  const email = `finance.${randomUUID().slice(0, 8)}@example.org`;
  await admin.api.post("/invitations", { email });
  const page = await openApp(admin, "/members");
  await page.getByRole("tab", { name: "Invited" }).click();
  await captureWhenShown(page, email, "invitations");
});

test("pending member", async ({ openApp }) => {
  const page = await openMember(openApp, "Bartholomew");
  await captureWhenShown(page, "Registered", "member-pending");
  await captureSheet(page, "Verify", "verify");
  await captureSheet(page, "Reject", "reject");
});

test("verified member", async ({ openApp }) => {
  const page = await openMember(openApp, "Priya");
  await captureWhenShown(page, "Registered", "member-verified");
  await captureSheet(page, "Suspend", "suspend");
});

test("suspended member", async ({ openApp }) => {
  const page = await openMember(openApp, "Victor+Lang");
  await captureWhenShown(page, "Registered", "member-suspended");
  await captureSheet(page, "Reinstate", "reinstate");
});

test("organisation's assessments", async ({ openApp }) => {
  const page = await openApp(
    await getSeededUser("Admin"),
    "/organisation/assessments"
  );
  await captureWhenShown(page, "Alex Morgan", "assessments");
});

test("audit trail", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Admin"), "/audit-trail");
  await captureWhenShown(page, "Signed in", "audit-trail");
  await getButton(page, "All activity").click();
  await captureWhenShown(
    page,
    "Kind of activity",
    "audit-categories",
    PHONE_VARIANTS
  );
});

test("reports", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Admin"), "/reports");
  await captureWhenShown(page, "120+", "reports");
  await page.getByText("18:00").scrollIntoViewIfNeeded();
  await captureScreen(page, "administration/reports-searches");
  await page.getByText("Median days from submission").scrollIntoViewIfNeeded();
  await captureScreen(page, "administration/reports-spend");
  await getButton(page, "Show figures: Paid by month").click();
  await captureScreen(page, "administration/reports-figures");
  await getButton(page, "Dates: Last 12 months").click();
  await captureWhenShown(page, "Use these dates", "date-range", PHONE_VARIANTS);
});

test("empty organisation", async ({ openApp }) => {
  const { admin } = await createTeam({ doctorNames: [] });
  const page = await openApp(admin, "/reports");
  await captureWhenShown(page, "No doctors were asked", "reports-empty");
  await page.goto("/organisation/assessments");
  await captureWhenShown(page, "No open assessments", "assessments-empty");
});

test("history and activity", async ({ openApp }) => {
  const amhp = await getSeededUser("AMHP");
  const { items } = await amhp.api.get("/assessments?status=completed");
  const page = await openApp(amhp, `/history/assessment/${items[0].id}`);
  await captureWhenShown(page, "Alex Morgan", "history");
  await page.goto("/activity");
  await captureWhenShown(page, "Signed in", "my-activity");
});

test("privacy", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Doctor"), "/privacy");
  await captureWhenShown(page, "Your account", "privacy");
  await captureSheet(page, "Close my account", "close-account");
});

for (const [name, path, apiPath] of [
  ["members", "/members", "/members"],
  ["member", `/members/${randomUUID()}`, "/members"],
  ["my-activity", "/activity", "/audit-entries"],
  ["assessments", "/organisation/assessments", "/assessments"],
  ["audit-trail", "/audit-trail", "/audit-entries"],
  ["reports", "/reports", "/reports"],
]) {
  test(`${name} query states`, async ({ openApp }) => {
    const page = await openApp(await getSeededUser("Admin"), "/privacy");
    await page.getByRole("heading", { name: "Privacy" }).waitFor();
    await captureQueryStates(page, `administration/${name}`, { path, apiPath });
  });
}
