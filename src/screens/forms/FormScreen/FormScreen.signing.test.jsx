import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { renderScreen, setIsOffline } from "#testing";

import {
  createFormServer,
  pressControl,
} from "../../../../dev/testing/statutoryForms";
import { FormScreen } from "./FormScreen";

async function openPreview(options) {
  const fixture = createFormServer({ version: 2, ...options });
  const { server, changeForm } = fixture;
  server.setResponse("confirmIdentity", { confirmationToken: "token-1" });
  server.setResponse("shareForm", () => changeForm({ status: "shared" }));
  server.setResponse("signForm", () =>
    changeForm({ status: "signed", checks: [], allowedActions: [] })
  );
  await renderScreen(FormScreen, fixture);
  await pressControl("Sign form");
  await screen.findByText("Wording 2");
  return fixture;
}

/** Opens the signing sheet and completes everything except the signature. */
async function openSigningSheet(options) {
  const fixture = await openPreview(options);
  await pressControl("Continue to sign");
  await pressControl(/I make this declaration/, "checkbox");
  await fireEvent.changeText(
    screen.getByLabelText("Confirm with your password"),
    "a password"
  );
  return fixture;
}

function drawSignature() {
  const points = [
    { x: 60, y: 150 },
    { x: 60, y: 150 },
    { x: 300, y: 30 },
    { x: 900, y: 150 },
  ];
  return act(() => fireGestureHandler(getByGestureTestId("signature"), points));
}

test("signs the version that was read with the drawn strokes", async () => {
  const { server } = await openSigningSheet();
  await drawSignature();

  await pressControl("Sign form");

  expect(await screen.findByText("Signed and locked")).toBeOnTheScreen();
  expect(server.getCalls("signForm")[0].body).toEqual({
    confirmationToken: "token-1",
    version: 2,
    contentHash: "first-hash",
    isDeclarationAccepted: true,
    strokes: [
      expect.arrayContaining([
        [0.1, 0.5],
        [0.5, 0.1],
        [1, 0.5],
      ]),
    ],
  });
});

test("shares and signs a draft in one step with a typed name", async () => {
  const { server } = await openSigningSheet({ status: "draft" });
  await pressControl("Type my name instead");
  await fireEvent.changeText(
    screen.getByLabelText(/^Type your full name/),
    "Priya Nair"
  );

  await pressControl("Sign form");

  await screen.findByText("Signed and locked");
  expect(server.getCalls("shareForm")).toHaveLength(1);
  const [{ body }] = server.getCalls("signForm");
  expect([body.typedName, body.strokes]).toEqual(["Priya Nair", undefined]);
});

test("retries a failed signature without sharing the draft again", async () => {
  const { server } = await openSigningSheet({ status: "draft" });
  const outage = { status: 503, code: "database_unavailable" };
  server.setError("signForm", outage);
  server.setError("getForm", outage);
  await drawSignature();
  await pressControl("Sign form");
  await screen.findByText(/^Tercet is unavailable/);

  await pressControl("Sign form");

  await waitFor(() => expect(server.getCalls("signForm")).toHaveLength(2));
  expect(server.getCalls("shareForm")).toHaveLength(1);
});

test("refuses an empty drawing before it sends the password", async () => {
  const { server } = await openSigningSheet();

  await pressControl("Sign form");

  expect(await screen.findByText(/^Draw your signature, or/)).toBeOnTheScreen();
  expect(server.getCalls("confirmIdentity")).toEqual([]);
});

test("keeps the drawing and the draft after a wrong password", async () => {
  const { server } = await openSigningSheet({ status: "draft" });
  server.setError("confirmIdentity", {
    status: 403,
    code: "wrong_password",
    errors: [{ field: "password", code: "wrong_password" }],
  });
  await drawSignature();

  await pressControl("Sign form");

  expect(await screen.findByRole("alert")).toHaveTextContent(/password/);
  expect(screen.getByRole("button", { name: "Clear" })).toBeOnTheScreen();
  expect(server.getCalls("shareForm")).toEqual([]);
});

test("fails at once when offline and keeps the drawing", async () => {
  await openSigningSheet();
  await drawSignature();
  await setIsOffline(true);

  await pressControl("Sign form");

  expect(
    await screen.findByText("You're offline — try again when connected")
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Clear" })).toBeOnTheScreen();
});

test("stops a signer who is reading an outdated version", async () => {
  const { server, changeForm } = await openPreview({ isJoint: true });
  changeForm({ version: 3, contentHash: "second-hash" });

  await server.emitEvent("form:changed");

  expect(await screen.findByText(/^The form has changed/)).toBeOnTheScreen();
  expect(screen.getByText("Wording 2")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Continue to sign" })).toBeNull();
});
