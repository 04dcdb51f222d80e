import { readFile } from "node:fs/promises";

import { createPayingTeam, createSubmittedClaim } from "./claims/createClaims";
import {
  createUser,
  expect,
  pressWithKeyboard,
  test,
  VIEWPORTS,
} from "./support";
import { getButton, getVisibleText } from "./support/locators";

const DESKTOP = { viewport: VIEWPORTS.desktop };

test("three clicks approve 100 unflagged claims and leave the flagged one", async ({
  openApp,
}) => {
  test.slow();
  const team = await createPayingTeam();
  await createSubmittedClaim(team, { expensesPence: 450 });
  for (let index = 0; index < 100; index += 1) {
    await createSubmittedClaim(team, { localRef: `BULK-${index}` });
  }
  const page = await openApp(team.admin, "/claims", DESKTOP);

  await getButton(page, "Select unflagged").click();
  await getButton(page, "Approve 100 claims · £20,540.00").click();
  await getButton(page, "Approve 100 claims").click();

  await expect(getVisibleText(page, "100 claims approved")).toBeVisible();
  expect(await team.admin.api.get("/claims/inbox-totals")).toMatchObject({
    toReview: { claimCount: 1 },
    approved: { claimCount: 100 },
  });
});

test("the second officer to act is told who acted first", async ({
  openApp,
}) => {
  const team = await createPayingTeam();
  const claim = await createSubmittedClaim(team);
  const colleague = await createUser(team.organisation, {
    role: "admin",
    name: "Lee Osei",
  });
  const page = await openApp(team.admin, "/claims", DESKTOP);

  await getButton(page, "Approve").click();
  await colleague.api.post(`/claims/${claim.id}/reject`, {
    reason: "Wrong payer",
  });
  await getButton(page, "Approve claim").click();

  await expect(page.getByRole("dialog")).toContainText(
    "Lee Osei already rejected this claim"
  );
});

test("a claim that is marked paid appears in the ledger export", async ({
  openApp,
}) => {
  const team = await createPayingTeam();
  const claim = await createSubmittedClaim(team);
  await team.admin.api.post(`/claims/${claim.id}/approve`, {});
  const page = await openApp(team.admin, "/claims");

  await page.getByRole("tab", { name: "Approved" }).click();
  await getButton(page, "Select all").click();
  await getButton(page, "Mark 1 paid · £205.40").click();
  await page
    .getByRole("textbox", { name: "Payment reference" })
    .fill("BACS-204");
  await getButton(page, "Mark paid").click();
  await page.getByRole("tab", { name: "Paid" }).click();
  const downloadPromise = page.waitForEvent("download");
  await getButton(page, "Export").click();

  const csv = await readFile(await (await downloadPromise).path(), "utf8");
  expect(csv).toMatch(
    new RegExp(`${claim.reference}.+205.40.+Dana Price.+BACS-204`)
  );
});

test("an admin changes the rates without changing a submitted claim", async ({
  openApp,
}) => {
  const team = await createPayingTeam();
  const claim = await createSubmittedClaim(team);
  const page = await openApp(team.admin, "/settings", DESKTOP);

  await getButton(page, "Change rates").click();
  await page.getByLabel("Amount of fee type 1").fill("£1,200.5");
  await getButton(page, "Save rates").click();

  await expect(getVisibleText(page, "£1,200.50")).toBeVisible();
  expect(await team.admin.api.get(`/claims/${claim.id}`)).toMatchObject({
    totalPence: 20540,
  });
});

test("an admin opens and approves a claim by keyboard alone", async ({
  openApp,
}) => {
  const team = await createPayingTeam();
  await createSubmittedClaim(team);
  const claim = await createSubmittedClaim(team, {
    localRef: "LAM-2",
    miles: 20,
  });
  const page = await openApp(team.admin, "/claims", DESKTOP);

  await pressWithKeyboard(page.getByRole("row", { name: "£209.00" }));
  await getVisibleText(page, "20 miles at 45p").waitFor();
  await pressWithKeyboard(getButton(page, "Approve"));
  await pressWithKeyboard(getButton(page, "Approve claim"));

  await expect(getVisibleText(page, "Claim approved")).toBeVisible();
  expect(await team.admin.api.get(`/claims/${claim.id}`)).toMatchObject({
    status: "approved",
  });
});
