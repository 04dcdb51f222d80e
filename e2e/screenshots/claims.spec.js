import {
  createAttendedAssessment,
  createPayingTeam,
  createSubmittedClaim,
} from "../claims/createClaims";
import {
  attachFiles,
  getMilesField,
  RECEIPT_PHOTO,
} from "../claims/pageActions";
import {
  captureQueryStates,
  captureScreen,
  createTeam,
  getSeededUser,
  test,
  VIEWPORTS,
} from "../support";
import { getButton, getVisibleText } from "../support/locators";

const PHONE_VARIANTS = { variantNames: ["light", "dark", "contrast", "320"] };
const WIDE_VARIANT = { variantNames: ["1440"] };
const LONG_NAMES = {
  name: "Bath and North East Somerset, Swindon and Wiltshire Care Board",
  doctorName: "Siân Alexandra O'Brien-Łukasiewicz",
};

test("doctor's claims", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Doctor"), "/claims");
  await getButton(page, /Awaiting payment/).waitFor();
  await captureScreen(page, "claims/list", PHONE_VARIANTS);

  await getButton(page, /Awaiting payment/).click();
  await captureScreen(page, "claims/payer-totals", PHONE_VARIANTS);
  await getButton(page, "Close").click();

  await getButton(page, /Rejected/).click();
  await getButton(page, "Edit and resubmit").waitFor();
  await captureScreen(page, "claims/detail-rejected");

  await getButton(page, "Edit and resubmit").click();
  await getMilesField(page).waitFor();
  await captureScreen(page, "claims/editor-rejected");

  await getButton(page, /^Paying organisation/).click();
  await captureScreen(page, "claims/payer-options");
});

test("doctor's claims on a desktop", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Doctor"), "/claims", {
    viewport: VIEWPORTS.desktop,
  });
  await getButton(page, "Edit and resubmit").waitFor();
  await captureScreen(page, "claims/list", WIDE_VARIANT);
});

test("claim editor", async ({ openApp }) => {
  const team = await createPayingTeam(LONG_NAMES);
  await createAttendedAssessment(team);
  const page = await openApp(team.doctor, "/claims");
  await getButton(page, /^Start claim/).click();
  await getMilesField(page).fill("12");
  await captureScreen(page, "claims/editor");

  await getMilesField(page).fill("501");
  await page.getByRole("textbox", { name: "Expenses" }).fill("9,999.99");
  await attachFiles(page, RECEIPT_PHOTO);
  await getButton(page, "Review claim").click();
  await captureScreen(page, "claims/editor-invalid");

  await getButton(page, "View parking.png").click();
  await captureScreen(page, "claims/receipt");
  await getButton(page, "Close").click();

  await getMilesField(page).fill("12");
  await getButton(page, "Review claim").click();
  await getButton(page, "Submit claim").waitFor();
  await captureScreen(page, "claims/summary");
  await getButton(page, "Close").click();

  await getButton(page, "Delete draft").click();
  await captureScreen(page, "claims/delete-draft");
  await getButton(page, "Cancel").click();

  await page.context().setOffline(true);
  await getButton(page, "Review claim").click();
  await getButton(page, "Submit claim").waitFor();
  await captureScreen(page, "claims/summary-offline");
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();
  await captureScreen(page, "claims/list-pending-sync");
});

test("inbox on a phone", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Admin"), "/claims");
  await getButton(page, "Select unflagged").waitFor();
  await captureScreen(page, "claims/inbox", PHONE_VARIANTS);

  await getButton(page, "Filter and sort").click();
  await captureScreen(page, "claims/inbox-filters", PHONE_VARIANTS);
  await getButton(page, "Close").click();

  await page.getByRole("tab", { name: "Approved" }).click();
  await getButton(page, "Select all").click();
  await getButton(page, /^Mark \d+ paid/).click();
  await captureScreen(page, "claims/mark-paid", PHONE_VARIANTS);
});

test("inbox on a desktop", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Admin"), "/claims", {
    viewport: VIEWPORTS.desktop,
  });
  await getButton(page, "Select unflagged").click();
  await page
    .getByRole("row", { name: /Check mileage|No receipt/ })
    .first()
    .click();
  await getVisibleText(page, / claimed/).waitFor();
  await captureScreen(page, "claims/inbox", WIDE_VARIANT);
});

test("decisions", async ({ openApp }) => {
  const team = await createPayingTeam(LONG_NAMES);
  await createSubmittedClaim(team);
  const claim = await createSubmittedClaim(team, {
    miles: 499.9,
    expensesPence: 999_999,
  });
  const page = await openApp(team.admin, "/claims");
  await getButton(page, /Likely duplicate/).waitFor();
  await captureScreen(page, "claims/inbox-long-names");

  await getButton(page, /Likely duplicate/).click();
  await getButton(page, "Reject").waitFor();
  await captureScreen(page, "claims/detail-flagged");

  await getButton(page, "Reject").click();
  await captureScreen(page, "claims/reject");
  await getButton(page, "Close").click();

  await getButton(page, "Approve").click();
  await captureScreen(page, "claims/approve");

  await team.admin.api.post(`/claims/${claim.id}/reject`, {
    reason: "Duplicate",
  });
  await getButton(page, "Approve claim").click();
  await getButton(page, "Done").waitFor();
  await captureScreen(page, "claims/approve-conflict");
});

test("states of a claim", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Admin"), "about:blank");
  const path = `/claims/${crypto.randomUUID()}`;
  await captureQueryStates(page, "claims/detail", { path, apiPath: path });
});

test("settings", async ({ openApp }) => {
  const page = await openApp(await getSeededUser("Admin"), "/claims");
  await captureQueryStates(page, "claims/settings", {
    path: "/settings",
    apiPath: "/organisations",
  });
  await getButton(page, "Change rates").waitFor();
  await captureScreen(page, "claims/settings");

  await page.getByRole("switch", { name: "Digital forms" }).click();
  await captureScreen(page, "claims/settings-confirm");
  await getButton(page, "Cancel").click();

  await getButton(page, "Change rates").click();
  await captureScreen(page, "claims/rates");
});

for (const [name, selectUser] of [
  ["list", (team) => team.doctors[0]],
  ["inbox", (team) => team.admin],
]) {
  test(`states of the claims ${name}`, async ({ openApp }) => {
    const page = await openApp(selectUser(await createTeam()), "/claims");
    await getVisibleText(page, "No claims").waitFor();
    await captureScreen(page, `claims/${name}-empty`);
    await captureQueryStates(page, `claims/${name}`, {
      path: "/claims",
      apiPath: "/claims",
    });
  });
}
