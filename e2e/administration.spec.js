import { readFile } from "node:fs/promises";

import {
  createTeam,
  createUser,
  expect,
  PASSWORD,
  pressWithKeyboard,
  test,
  VIEWPORTS,
} from "./support";
import { getButton } from "./support/accounts";

const DESKTOP = { viewport: VIEWPORTS.desktop };

test("an admin verifies a doctor by keyboard, and the checks are recorded", async ({
  openApp,
}) => {
  const { organisation, admin } = await createTeam({ doctorNames: [] });
  await createUser(organisation, {
    role: "doctor",
    name: "Noor Aziz",
    status: "pending",
  });
  const page = await openApp(admin, "/members", DESKTOP);

  await pressWithKeyboard(getButton(page, "Verify"));
  await pressWithKeyboard(
    page.getByRole("checkbox", { name: "GMC register" }),
    "Space"
  );
  await pressWithKeyboard(getButton(page, "Confirm verification"));

  await expect(page.getByText("Nobody is waiting")).toBeVisible();
  await pressWithKeyboard(
    page.getByRole("tab", { name: "Active", exact: true })
  );
  await pressWithKeyboard(page.getByRole("row", { name: "Dr Noor Aziz" }));
  await expect(page.getByRole("region", { name: "Member" })).toContainText(
    /Checked by Dana Price.*GMC register/
  );
});

test("a suspended doctor is signed out without a reload", async ({
  openApp,
}) => {
  const { admin, doctors } = await createTeam({ doctorNames: ["Asha Verma"] });
  const doctorPage = await openApp(doctors[0], "/activity");
  await expect(doctorPage.getByText("Signed in").first()).toBeVisible();
  const page = await openApp(admin, `/members/${doctors[0].id}`);

  await getButton(page, "Suspend").click();
  await page
    .getByRole("textbox", { name: "Reason" })
    .fill("Approval withdrawn");
  await getButton(page, "Suspend account").click();

  await expect(getButton(page, "Reinstate")).toBeVisible();
  await expect(getButton(doctorPage, "Sign in")).toBeVisible();
});

test("an admin adds and removes a doctor of another organisation", async ({
  openApp,
}) => {
  const { admin } = await createTeam({ doctorNames: [] });
  const { doctors } = await createTeam({ doctorNames: ["Asha Verma"] });
  const page = await openApp(admin, "/members");
  const memberCard = page.getByRole("button", { name: "Dr Asha Verma" });

  await getButton(page, "Add person").click();
  await page
    .getByRole("textbox", { name: "Their email address" })
    .fill(doctors[0].email);
  await getButton(page, "Add to organisation").click();
  await memberCard.click();
  await getButton(page, "Remove from organisation").click();
  await getButton(page, "Remove").click();

  await expect(page.getByRole("button", { name: "Eli Turner" })).toBeVisible();
  await expect(memberCard).toBeHidden();
});

test("the audit trail exports the entries that its filters show", async ({
  openApp,
}) => {
  const { admin } = await createTeam({ doctorNames: [] });
  const page = await openApp(admin, "/audit-trail", DESKTOP);
  await page.getByRole("row", { name: "Dana Price" }).first().waitFor();
  await page
    .getByRole("textbox", { name: "Person or reference" })
    .fill("turner");
  await expect(page.getByRole("row", { name: "Dana Price" })).toHaveCount(0);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Export").click(),
  ]);

  const content = await readFile(await download.path(), "utf8");
  expect(content).toContain('"Eli Turner","amhp","User signed in"');
  expect(content).not.toContain("Dana Price");
});

test("a doctor closes their account, which erases their contact details", async ({
  openApp,
}) => {
  const { admin, doctors } = await createTeam({ doctorNames: ["Asha Verma"] });
  const page = await openApp(doctors[0], "/privacy");

  await getButton(page, "Close my account").click();
  await page.getByLabel("Confirm with your password").fill(PASSWORD);
  await getButton(page, "Close account for good").click();

  await expect(getButton(page, "Sign in")).toBeVisible();
  expect(await admin.api.get(`/members/${doctors[0].id}`)).toMatchObject({
    status: "closed",
    email: null,
    phones: [],
  });
});
