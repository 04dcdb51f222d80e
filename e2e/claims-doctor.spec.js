import {
  createAttendedAssessment,
  createPayingTeam,
  createSubmittedClaim,
} from "./claims/createClaims";
import {
  attachFiles,
  getMilesField,
  RECEIPT_PHOTO,
} from "./claims/pageActions";
import { expect, pressWithKeyboard, test, typeWithKeyboard } from "./support";
import { getButton, getVisibleText } from "./support/locators";

async function fetchOnlyClaim(doctor) {
  const { items } = await doctor.api.get("/claims");
  expect(items).toHaveLength(1);
  return doctor.api.get(`/claims/${items[0].id}`);
}

async function openClaimableList(openApp) {
  const team = await createPayingTeam();
  await createAttendedAssessment(team);
  return { doctor: team.doctor, page: await openApp(team.doctor, "/claims") };
}

test("acceptance check 8: four taps and the miles submit a read-only claim for £205.40", async ({
  openApp,
}) => {
  const { doctor, page } = await openClaimableList(openApp);

  await getButton(page, /^Start claim/).click();
  await expect(getMilesField(page)).toBeFocused();
  await page.keyboard.type("12");
  await getButton(page, "Review claim").click();
  await page.getByRole("checkbox", { name: "I confirm" }).click();
  await getButton(page, "Submit claim").click();

  await expect(
    getVisibleText(page, /with the payer and can't be changed/)
  ).toBeVisible();
  await expect(getVisibleText(page, "£205.40")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
  expect(await fetchOnlyClaim(doctor)).toMatchObject({
    status: "submitted",
    totalPence: 20540,
  });
});

test("acceptance check 9: the doctor sees why a claim was rejected, edits it and resubmits", async ({
  openApp,
}) => {
  const team = await createPayingTeam();
  const claim = await createSubmittedClaim(team);
  const page = await openApp(team.doctor, "/claims");
  const adminPage = await openApp(team.admin, `/claims/${claim.id}`);

  await getButton(adminPage, "Reject").click();
  await adminPage
    .getByRole("textbox", { name: "Reason" })
    .fill("The trip is 10 miles.");
  await getButton(adminPage, "Reject claim").click();
  await getButton(page, /The trip is 10 miles/).click();
  await getButton(page, "Edit and resubmit").click();
  await getMilesField(page).fill("10");
  await getButton(page, "Review claim").click();
  await page.getByRole("checkbox", { name: "I confirm" }).click();
  await getButton(page, "Submit claim").click();

  await expect(
    getVisibleText(page, /with the payer and can't be changed/)
  ).toBeVisible();
  await expect(getButton(adminPage, "Approve")).toBeVisible();
  expect(await fetchOnlyClaim(team.doctor)).toMatchObject({
    status: "submitted",
    totalPence: 20450,
  });
});

test("acceptance check 12: a draft and its receipt are saved offline and sync on reconnection", async ({
  openApp,
}) => {
  const { doctor, page } = await openClaimableList(openApp);
  await getButton(page, /^Start claim/).waitFor();
  await page.waitForLoadState("networkidle");

  await page.context().setOffline(true);
  await getButton(page, /^Start claim/).click();
  await getMilesField(page).fill("12");
  await attachFiles(page, RECEIPT_PHOTO);
  await getButton(page, "View parking.png").waitFor();
  await getButton(page, "Save draft").click();
  await expect(getButton(page, /LAM-20417 £205.40 Pending sync/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    "LAM-20417"
  );
  await page.context().setOffline(false);

  await expect(getButton(page, /£205.40 Draft/)).toBeVisible();
  expect(await fetchOnlyClaim(doctor)).toMatchObject({
    status: "draft",
    totalPence: 20540,
    attachments: [{ fileName: "parking.jpg" }],
  });
});

test("an offline draft keeps what is being typed while it syncs", async ({
  openApp,
}) => {
  const { doctor, page } = await openClaimableList(openApp);
  await getButton(page, /^Start claim/).click();
  await getMilesField(page).waitFor();
  await page.context().setOffline(true);
  await getButton(page, "Save draft").click();
  await getButton(page, /Pending sync/).click();
  await getMilesField(page).fill("7");

  const responsePromise = page.waitForResponse(/\/api\/claims\/[\da-f-]{36}$/);
  await page.context().setOffline(false);
  await responsePromise;

  await expect(getMilesField(page)).toHaveValue("7");
  expect(await fetchOnlyClaim(doctor)).toMatchObject({ miles: 0 });
});

test("a refused receipt is named, and the draft is kept with the other receipts", async ({
  openApp,
}) => {
  const { doctor, page } = await openClaimableList(openApp);
  const textFile = {
    name: "notes.txt",
    mimeType: "text/plain",
    buffer: Buffer.from("4.50"),
  };

  await getButton(page, /^Start claim/).click();
  await getMilesField(page).fill("12");
  await attachFiles(page, [textFile, RECEIPT_PHOTO]);
  await getButton(page, "View parking.png").waitFor();
  await getButton(page, "Review claim").click();

  await expect(page.getByRole("alert")).toContainText(
    "notes.txtThis isn't a photo or a PDF"
  );
  await expect(getButton(page, "View parking.jpg")).toBeVisible();
  expect(await fetchOnlyClaim(doctor)).toMatchObject({
    status: "draft",
    miles: 12,
  });
});

test("a deleted draft returns to Ready to claim", async ({ openApp }) => {
  const { page } = await openClaimableList(openApp);
  await getButton(page, /^Start claim/).click();
  await getButton(page, "Save draft").click();

  await getButton(page, /£200.00 Draft/).click();
  await getMilesField(page).fill("3");
  await getButton(page, "Delete draft").click();
  await getButton(page.getByRole("dialog"), "Delete draft").click();

  await expect(getButton(page, /^Start claim/)).toBeVisible();
});

test("a doctor claims by keyboard alone", async ({ openApp }) => {
  const { doctor, page } = await openClaimableList(openApp);

  await pressWithKeyboard(getButton(page, /^Start claim/));
  await typeWithKeyboard(getMilesField(page), "12.5\n");
  await pressWithKeyboard(
    page.getByRole("checkbox", { name: "I confirm" }),
    "Space"
  );
  await pressWithKeyboard(getButton(page, "Submit claim"));

  await expect(getVisibleText(page, "Claim submitted")).toBeVisible();
  expect(await fetchOnlyClaim(doctor)).toMatchObject({ totalPence: 20563 });
});
