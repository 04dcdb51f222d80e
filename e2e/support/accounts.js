import { expect } from "@playwright/test";
import { TOTP } from "otpauth";

import { createOrganisation, createUser, listEmails, PASSWORD } from "./api";

export const getButton = (page, name) =>
  page.getByRole("button", { name, exact: true });

export const getField = (page, name) =>
  page.getByRole("textbox", { name, exact: true });

export const getHeading = (page, name) =>
  page.getByRole("heading", { name, exact: true });

export const createUniqueEmail = () =>
  `${crypto.randomUUID().slice(0, 8)}@example.org`;

export async function createDoctor(fields) {
  return createUser(await createOrganisation(), {
    role: "doctor",
    name: "Asha Verma",
    ...fields,
  });
}

/** Returns the code of the time step `stepOffset` after the current one. */
export function generateAuthenticatorCode(secret, stepOffset = 0) {
  const totp = new TOTP({ secret });
  return totp.generate({
    timestamp: Date.now() + stepOffset * totp.period * 1000,
  });
}

/** Enables the user's second factor, and returns its secret. */
export async function enableSecondFactor({ api }) {
  const { secret } = await api.post("/auth/second-factor/setup", {
    password: PASSWORD,
  });
  await api.post("/auth/second-factor/enable", {
    code: generateAuthenticatorCode(secret),
  });
  return secret;
}

export async function submitSignIn(page, email, password = PASSWORD) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
}

/** Waits for an email to `recipient`, and returns the path of its link. */
export async function waitForLinkPath(recipient) {
  async function findLinkPath() {
    const text = (await listEmails(recipient))
      .map(({ body }) => body)
      .join("\n");
    return /\/[a-z-]+\?token=\S+/.exec(text)?.[0];
  }
  await expect.poll(findLinkPath).toBeDefined();
  return findLinkPath();
}

/** Returns a page, with a fake clock, that shows the idle warning. */
export async function openIdleWarning(openApp) {
  const page = await openApp(await createDoctor(), "about:blank");
  await page.clock.install();
  await page.goto("/profile");
  await getButton(page, "Edit profile").waitFor();
  await page.clock.fastForward("28:01");
  await getButton(page, "Stay signed in").waitFor();
  return page;
}
