import {
  captureQueryStates,
  captureScreen,
  createTeam,
  getSeededUser,
  PASSWORD,
  test,
} from "../support";
import {
  createDoctor,
  createUniqueEmail,
  enableSecondFactor,
  generateAuthenticatorCode,
  getButton,
  getField,
  getHeading,
  openIdleWarning,
  submitSignIn,
  waitForLinkPath,
} from "../support/accounts";

const LONG_NAME = "Siân Angharad O'Brien-Łukasiewicz";

/** Captures the page once `locator` is on it and scrolled into view. */
async function captureAt(locator, name) {
  await locator.scrollIntoViewIfNeeded();
  await captureScreen(locator.page(), `accounts/${name}`);
}

test("sign-in and registration", async ({ openApp }) => {
  const page = await openApp(null);
  await captureAt(getButton(page, "Sign in"), "sign-in");
  await submitSignIn(page, createUniqueEmail());
  await captureAt(page.getByText("don't match"), "sign-in-refused");

  await getButton(page, "Create an account").click();
  await captureAt(
    getButton(page, "Verifying organisation: Choose"),
    "register"
  );
  await getButton(page, "Create account").click();
  await captureAt(page.getByText("Use at least 12"), "register-errors");
});

test("password recovery", async ({ openApp }) => {
  const page = await openApp(null, "/forgot-password");
  await captureAt(getField(page, "Email"), "forgot-password");
  await getField(page, "Email").fill(createUniqueEmail());
  await getButton(page, "Send link").click();
  await captureAt(getHeading(page, "Check your email"), "forgot-password-sent");

  await page.goto("/reset-password?token=expired");
  await getField(page, "New password").fill(PASSWORD);
  await captureAt(getButton(page, "Save password"), "reset-password");
  await getButton(page, "Save password").click();
  await captureAt(getButton(page, "Continue"), "invalid-link");
});

test("email confirmation and invitation", async ({ openApp }) => {
  const { admin } = await createTeam({ doctorNames: [] });
  const email = createUniqueEmail();
  await admin.api.post("/invitations", { email });
  const page = await openApp(null, "/confirm-email?token=unused");
  await captureAt(getButton(page, "Confirm email"), "confirm-email");

  await page.goto(await waitForLinkPath(email));
  await captureAt(getField(page, "Full name"), "accept-invitation");
});

test("waiting and rejection", async ({ openApp }) => {
  const { organisation, admin } = await createTeam({ doctorNames: [] });
  const doctor = await createDoctor({
    orgId: organisation.id,
    name: LONG_NAME,
    status: "pending",
  });
  await doctor.api.post("/auth/change-email", {
    email: `new.${doctor.email}`,
    password: PASSWORD,
  });
  const page = await openApp(doctor);
  await captureAt(getHeading(page, "Waiting for verification"), "waiting");

  await admin.api.post(`/users/${doctor.id}/reject`, {
    reason: "This GMC number is registered under a different name.",
  });
  await captureAt(getButton(page, "Correct your details"), "rejected");
  await getButton(page, "Correct your details").click();
  await captureAt(getButton(page, "Apply again"), "edit-application");
});

for (const label of ["Doctor", "AMHP", "Admin"]) {
  test(`${label} profile`, async ({ openApp }) => {
    const user = await getSeededUser(label);
    const page = await openApp(user, "/profile");
    await captureAt(getButton(page, "Edit profile"), `profile-${user.role}`);
    await getButton(page, "Edit profile").click();
    await captureAt(getField(page, "Full name"), `edit-profile-${user.role}`);
  });
}

test("profile states", async ({ openApp }) => {
  const doctor = await createDoctor({ name: LONG_NAME });
  await doctor.api.patch("/me/profile", {
    s12ExpiryDate: "2020-01-01",
    name: "Siân O'Brien",
  });
  const page = await openApp(doctor, "about:blank");
  await captureQueryStates(page, "accounts/profile", {
    path: "/profile",
    apiPath: "/me/profile",
  });

  await getButton(page, "Edit profile").click();
  await getField(page, "Base postcode").fill("BR1 4NF");
  await captureAt(page.getByText("Bromley"), "edit-profile-search-fields");
  await page.context().setOffline(true);
  await getButton(page, "Save").click();
  await captureAt(
    page.getByText("Pending sync", { exact: true }),
    "profile-pending"
  );
});

test("preferences", async ({ openApp }) => {
  const page = await openApp(await createDoctor(), "/profile");
  await getButton(page, "Edit profile").waitFor();
  await captureAt(getButton(page, "Sign out"), "profile-menu");
  await page.getByRole("button", { name: "Appearance" }).click();
  await captureAt(getButton(page, "Done"), "theme");
  await getButton(page, "Done").click();

  await getButton(page, "Email preferences").click();
  await page.getByRole("switch", { name: "Requests and bookings" }).click();
  await captureAt(
    page.getByText("While Tercet is closed"),
    "email-preferences"
  );
});

test("security", async ({ openApp }) => {
  const doctor = await createDoctor();
  await doctor.api.post("/auth/login", {
    email: doctor.email,
    password: PASSWORD,
    deviceName: "iPhone 16",
  });
  const page = await openApp(null, "/profile/security");
  await submitSignIn(page, doctor.email);
  await captureAt(getHeading(page, "Sign-in and security"), "security");

  await page.getByRole("button", { name: "Change password" }).click();
  await captureAt(getField(page, "New password"), "change-password");
  await getButton(page, "Close").click();
  await page.getByRole("button", { name: doctor.email }).click();
  await captureAt(getField(page, "New email"), "change-email");
  await getButton(page, "Close").click();

  await page.getByRole("button", { name: "Signed-in devices" }).click();
  await captureAt(page.getByText("This device"), "devices");
  await getButton(page, "Sign out App on iPhone 16").click();
  await captureAt(getButton(page, "Cancel"), "devices-revoke");
});

test("device list states", async ({ openApp }) => {
  const page = await openApp(await createDoctor(), "about:blank");
  await captureQueryStates(page, "accounts/devices", {
    path: "/profile/security/devices",
    apiPath: "/me/devices",
  });
});

test("second factor setup", async ({ openApp }) => {
  const page = await openApp(
    await createDoctor(),
    "/profile/security/two-step"
  );
  await captureAt(getField(page, "Password"), "second-factor-password");
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Continue").click();
  await captureAt(getButton(page, "Copy codes"), "second-factor-codes");
  await getButton(page, "I've saved them").click();
  await captureAt(
    page.getByRole("img", { name: "QR code" }).locator("svg"),
    "second-factor-app"
  );
});

test("required second factor", async ({ openApp }) => {
  const { organisation, admin, amhp } = await createTeam({ doctorNames: [] });
  await admin.api.patch(`/organisations/${organisation.id}`, {
    isSecondFactorRequired: true,
  });
  const page = await openApp(amhp);
  await captureAt(getField(page, "Password"), "second-factor-required");
});

test("second factor in use", async ({ openApp }) => {
  const doctor = await createDoctor();
  const secret = await enableSecondFactor(doctor);
  const page = await openApp(null, "/profile/security/two-step");
  await submitSignIn(page, doctor.email);
  await captureAt(getField(page, "6-digit code"), "sign-in-code");

  await getField(page, "6-digit code").fill(
    generateAuthenticatorCode(secret, 1)
  );
  await getButton(page, "Continue").click();
  await captureAt(page.getByText("10 codes left"), "second-factor-on");
  await getButton(page, "Turn off two-step sign-in").click();
  await captureAt(getField(page, "Password"), "second-factor-disable");
});

test("idle warning", async ({ openApp }) => {
  await captureScreen(await openIdleWarning(openApp), "accounts/idle-warning");
});
