import {
  createOrganisation,
  createUser,
  expect,
  pressWithKeyboard,
  test,
  typeWithKeyboard,
} from "./support";

async function createDoctor() {
  return createUser(await createOrganisation(), {
    role: "doctor",
    name: "Asha Verma",
  });
}

function getLondonDate(dayOffset) {
  const today = new Date().toLocaleDateString("en-CA", {
    timeZone: "Europe/London",
  });
  const date = new Date(today);
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}

/** Opens the sheet and fills in a slot for tomorrow. */
async function fillSlot(
  page,
  { startTime = "09:00", endTime = "17:00", postcode = "se58az" } = {}
) {
  await page.getByRole("button", { name: "Add slot" }).click();
  await page.getByLabel("Start date").fill(getLondonDate(1));
  await page.getByLabel("Start time").fill(startTime);
  await page.getByLabel("End time").fill(endTime);
  await page.getByRole("textbox", { name: "Postcode" }).fill(postcode);
}

async function saveSlot(page) {
  await page.getByRole("button", { name: "Save slot" }).click();
}

async function addSlot(page, fields) {
  await fillSlot(page, fields);
  await saveSlot(page);
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function openEmptyDiary(openApp, doctor, contextOptions) {
  const page = await openApp(doctor, "/diary", contextOptions);
  await page.getByText("No availability yet — add a slot").waitFor();
  return page;
}

async function listSlots(doctor) {
  return (await doctor.api.get("/slots")).items;
}

test("acceptance check 2: an added slot shows in the week view", async ({
  openApp,
}) => {
  const doctor = await createDoctor();
  const page = await openEmptyDiary(openApp, doctor);

  await addSlot(page);

  await expect(
    page.getByRole("tab", { name: "Week", selected: true })
  ).toBeVisible();
  await expect(
    page.getByRole("radio", { name: /available 09:00–17:00/ })
  ).toBeVisible();
  expect(await listSlots(doctor)).toMatchObject([
    { postcode: "SE5 8AZ", start: expect.stringContaining(getLondonDate(1)) },
  ]);
});

test("acceptance check 3: a slot that ends before it starts is not saved", async ({
  openApp,
}) => {
  const doctor = await createDoctor();
  const page = await openEmptyDiary(openApp, doctor);
  await addSlot(page);

  await fillSlot(page, { startTime: "20:00", endTime: "18:00" });
  await saveSlot(page);

  await expect(page.getByLabel("End time")).toHaveAccessibleDescription(
    "The end must be after the start"
  );
  expect(await listSlots(doctor)).toHaveLength(1);
});

test("a slot added offline shows its badge and syncs on reconnection", async ({
  openApp,
}) => {
  const doctor = await createDoctor();
  const page = await openEmptyDiary(openApp, doctor);
  const slotRow = page.getByRole("button", { name: /^09:00–17:00/ });
  await page.context().setOffline(true);

  await addSlot(page);
  await expect(slotRow).toContainText("Pending sync");
  await page.context().setOffline(false);

  await expect(slotRow).toContainText("Available");
  expect(await listSlots(doctor)).toHaveLength(1);
});

test("a refused offline slot needs attention and can be corrected", async ({
  openApp,
}) => {
  const doctor = await createDoctor();
  const page = await openEmptyDiary(openApp, doctor);
  await addSlot(page);
  await page.context().setOffline(true);
  await addSlot(page, { startTime: "16:00", endTime: "20:00" });
  await page.context().setOffline(false);

  await page
    .getByRole("button", { name: /^16:00–20:00.*Needs attention/ })
    .click();
  await expect(page.getByText(/This overlaps another slot on/)).toBeVisible();
  await page.getByLabel("Start time").fill("17:00");
  await saveSlot(page);

  await expect(
    page.getByRole("button", { name: /^17:00–20:00.*Available/ })
  ).toBeVisible();
  expect(await listSlots(doctor)).toHaveLength(2);
});

test("a series that is added, edited and extended offline syncs in order", async ({
  openApp,
}) => {
  const doctor = await createDoctor();
  const page = await openEmptyDiary(openApp, doctor, {
    timezoneId: "America/New_York",
  });
  const slotRow = page.getByRole("button", { name: /^09:00–/ });
  await page.context().setOffline(true);
  await fillSlot(page);
  await page.getByRole("switch", { name: "Repeat weekly" }).click();
  await saveSlot(page);
  await slotRow.click();
  await page.getByRole("button", { name: /^Extend/ }).click();
  await page.getByLabel("End time").fill("13:00");
  await page.getByRole("radio", { name: "This and later slots" }).click();
  await saveSlot(page);

  await page.context().setOffline(false);

  await expect(slotRow).toHaveText(/09:00–13:00.*Available/);
  const slots = await listSlots(doctor);
  expect(slots.map(({ version }) => version)).toEqual(Array(24).fill(2));
});

test("Available now shares the browser's location until it is turned off", async ({
  openApp,
}) => {
  const doctor = await createDoctor();
  await doctor.api.patch("/me/profile", {
    shareLiveLocation: true,
    basePostcode: "SE5 8AZ",
  });
  const page = await openEmptyDiary(openApp, doctor, {
    permissions: ["geolocation"],
    geolocation: { latitude: 51.47, longitude: -0.09 },
  });
  const toggle = page.getByRole("switch", { name: "Available now" });
  const locationResponse = page.waitForResponse(
    (response) => response.request().method() === "PUT"
  );

  await toggle.click();
  await page.getByRole("button", { name: "I'm available" }).click();
  expect((await locationResponse).status()).toBe(204);
  await expect(toggle).toContainText("sharing location");
  await toggle.click();

  await expect.poll(() => listSlots(doctor)).toEqual([]);
});

test("a slot can be added by keyboard alone", async ({ openApp }) => {
  const page = await openEmptyDiary(openApp, await createDoctor());

  await pressWithKeyboard(page.getByRole("button", { name: "Add slot" }));
  await typeWithKeyboard(
    page.getByRole("textbox", { name: "Postcode" }),
    "BR1 4NF"
  );
  await pressWithKeyboard(page.getByRole("button", { name: "Save slot" }));

  await expect(
    page.getByRole("button", { name: /BR1 4NF.*Available/ })
  ).toBeVisible();
});

test("cancelling leave restores the slot that it cleared", async ({
  openApp,
}) => {
  const page = await openEmptyDiary(openApp, await createDoctor());
  await addSlot(page);
  await page.getByRole("button", { name: "Clear days for leave" }).click();
  await page.getByRole("button", { name: "Clear these days" }).click();
  await page.getByRole("button", { name: /Leave$/ }).click();

  await page.getByRole("button", { name: "Cancel leave" }).click();

  await expect(page.getByRole("button", { name: /09:00–17:00/ })).toBeVisible();
  await expect(page.getByRole("radio", { name: /on leave/ })).toBeHidden();
});
