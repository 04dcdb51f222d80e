import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { createUserStorage } from "#services";
import {
  createId,
  pressButton,
  renderApp,
  renderScreen,
  setIsOffline,
} from "#testing";

import {
  buildClaim,
  buildClaimableAssessment,
  createDoctorClaimsServer,
} from "../../../../dev/testing/claimRecords";
import { EditClaimScreen, NewClaimScreen } from ".";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

async function renderNewClaim(fields) {
  const assessment = buildClaimableAssessment(fields);
  const server = createDoctorClaimsServer({ assessments: [assessment] });
  await renderScreen(NewClaimScreen, {
    server,
    params: { assessmentId: assessment.assessmentId },
  });
  await screen.findByLabelText("Miles");
  return server;
}

function renderExistingClaim(fields) {
  const claim = buildClaim({ status: "draft", ...fields });
  const server = createDoctorClaimsServer({ claims: [claim] });
  return renderScreen(EditClaimScreen, {
    server,
    params: { claimId: claim.id },
  });
}

test("updates the total as miles and expenses are typed", async () => {
  await renderNewClaim();

  await userEvent.paste(screen.getByLabelText("Miles"), "12.5");
  await userEvent.paste(screen.getByLabelText("Expenses"), "£4.5");

  expect(screen.getByText("£210.13")).toBeOnTheScreen();
});

test("uses the fee types of the chosen payer", async () => {
  await renderNewClaim();

  await pressButton("Paying organisation: Riverside ICB");
  await userEvent.press(screen.getByRole("radio", { name: /Fell ICB/ }));

  expect(screen.getByRole("radio", { name: "Visit · £180.00" })).toBeChecked();
});

test("saves nothing without a payer or with too many miles", async () => {
  const server = await renderNewClaim({ suggestedPayerId: null });
  await userEvent.paste(screen.getByLabelText("Miles"), "501");

  await pressButton("Review claim");

  expect(await screen.findByText(/Enter 0 to 500 miles/)).toBeOnTheScreen();
  expect(screen.getByText("Choose who pays this claim")).toBeOnTheScreen();
  expect(server.getCalls("createClaim")).toEqual([]);
});

test("allows submission of an offline draft only once it has synced", async () => {
  const server = await renderNewClaim();
  await setIsOffline(true);
  await pressButton("Review claim");
  expect(
    await screen.findByRole("button", { name: "Submit claim" })
  ).toBeDisabled();

  await setIsOffline(false);

  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Submit claim" })).toBeEnabled()
  );
  expect(server.getCalls("createClaim")).toHaveLength(1);
});

test("drafts a claim after an offline start, without an earlier visit to Claims", async () => {
  const server = createDoctorClaimsServer({
    assessments: [buildClaimableAssessment()],
  });
  const { unmount } = await renderApp({ server });
  await waitFor(async () => {
    const storedQueries = await createUserStorage(server.user.id).getItem(
      "queries"
    );
    expect(storedQueries).toContain("LAM-20417");
    expect(storedQueries).toContain("Fell ICB");
  });
  await unmount();
  await setIsOffline(true);
  await renderApp({ server });
  await userEvent.press(await screen.findByRole("tab", { name: "Claims" }));

  await pressButton(/Start claim/);
  await userEvent.paste(await screen.findByLabelText("Miles"), "12");
  await pressButton("Save draft");
  await waitFor(() =>
    expect(
      screen.queryByLabelText("Miles", { includeHiddenElements: true })
    ).toBeNull()
  );

  expect(
    await screen.findByRole("button", { name: /Pending sync/ })
  ).toHaveTextContent(/£205.40/);
});

async function saveOfflineAndRefuse(server, operationId) {
  await setIsOffline(true);
  await pressButton("Review claim");
  await pressButton("Close");
  server.setError(operationId, { status: 422, code: "unknown_fee_type" });
  await setIsOffline(false);
  await screen.findByText(/no longer has that fee type/);
  server.resetResponse(operationId);
}

test("deletes a draft that was refused on sync", async () => {
  const server = await renderNewClaim();
  await saveOfflineAndRefuse(server, "createClaim");
  await pressButton("Delete draft");

  await userEvent.press(screen.getByText("Delete draft"));

  await screen.findByText("Draft deleted");
  expect(await createUserStorage(server.user.id).getItem("outbox")).toBe("[]");
  expect(server.getCalls("deleteClaim")).toEqual([]);
});

test("deletes a synced draft whose edit was refused", async () => {
  const { server } = await renderExistingClaim();
  await screen.findByLabelText("Miles");
  await saveOfflineAndRefuse(server, "updateClaim");
  await pressButton("Delete draft");

  await userEvent.press(screen.getByText("Delete draft"));

  await screen.findByText("Draft deleted");
  expect(server.getCalls("deleteClaim")).toHaveLength(1);
});

test("replaces a draft that was refused on sync with its correction", async () => {
  const server = await renderNewClaim();
  await saveOfflineAndRefuse(server, "createClaim");

  await userEvent.press(screen.getByRole("radio", { name: /Out of hours/ }));
  await pressButton("Review claim");

  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Submit claim" })).toBeEnabled()
  );
  expect(server.getCalls("createClaim").at(-1).body.feeType).toBe(
    "Out of hours"
  );
});

test("requires the declaration", async () => {
  const { server } = await renderExistingClaim();
  await pressButton("Review claim");

  await pressButton("Submit claim");

  expect(
    await screen.findByText("Confirm the declaration to submit")
  ).toBeOnTheScreen();
  expect(server.getCalls("submitClaim")).toEqual([]);
});

test("resubmits a rejected claim and opens its detail", async () => {
  const { server, navigation } = await renderExistingClaim({
    status: "rejected",
  });
  await pressButton("Review claim");
  await userEvent.press(
    await screen.findByRole("checkbox", { name: /I confirm/ })
  );

  await pressButton("Submit claim");

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Claim"));
  expect(server.getCalls("submitClaim")).toMatchObject([
    { body: { isDeclarationAccepted: true } },
  ]);
});

test("shows a submitted claim read-only", async () => {
  await renderExistingClaim({ status: "submitted" });

  expect(await screen.findByText(/can't be changed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Miles")).not.toBeOnTheScreen();
});

test("explains why an assessment cannot be claimed for", async () => {
  const { assessmentId } = buildClaimableAssessment();

  await renderScreen(NewClaimScreen, {
    server: createDoctorClaimsServer(),
    params: { assessmentId },
  });

  expect(await screen.findByText("Nothing to claim yet")).toBeOnTheScreen();
});

test("refuses an oversized receipt as soon as it is picked", async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: "scan.pdf", size: 30_000_000 }],
  });
  await renderNewClaim();

  await pressButton("Files");

  expect(await screen.findByText(/This file is over 20 MB/)).toBeOnTheScreen();
});

test("links to Settings when the camera permission is denied", async () => {
  await renderNewClaim();

  await pressButton("Camera");

  expect(
    await screen.findByRole("button", { name: "Open Settings" })
  ).toBeOnTheScreen();
});

test("deletes a removed receipt on saving", async () => {
  const attachment = {
    id: createId(),
    fileName: "taxi.pdf",
    mediaType: "application/pdf",
  };
  const { server } = await renderExistingClaim({ attachments: [attachment] });
  server.setResponse("deleteClaimAttachment", {});
  await pressButton("Remove taxi.pdf");

  await pressButton("Review claim");

  await screen.findByText("Check and submit");
  expect(server.getCalls("deleteClaimAttachment")).toHaveLength(1);
});
