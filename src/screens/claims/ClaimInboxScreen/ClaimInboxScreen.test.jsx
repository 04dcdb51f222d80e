import { screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  createTestServer,
  pressButton,
  renderScreen,
  setWindowWidth,
} from "#testing";

import { buildClaim } from "../../../../dev/testing/claimRecords";
import { ClaimInboxScreen } from "./ClaimInboxScreen";

const LATEST_CHANGE = {
  status: "approved",
  byUserName: "Sam Reid",
  at: "2026-01-14T10:05:00Z",
};

async function renderInbox(claims) {
  const server = createTestServer({ user: { role: "admin" } });
  server.addRecords("/claims", claims);
  server.setResponse("getInboxTotals", {});
  server.setResponse("approveClaims", { results: [] });
  await renderScreen(ClaimInboxScreen, { server });
  return server;
}

test("approves the unflagged claims at the version that was selected", async () => {
  const claim = buildClaim();
  const server = await renderInbox([
    claim,
    buildClaim({ flags: ["highMileage"] }),
  ]);
  await pressButton("Select unflagged");
  server.setResponse("listClaims", {
    items: [{ ...claim, version: 5, totalPence: 99900 }],
  });
  await server.emitEvent("claim:changed");
  await screen.findByText("£999.00");

  await pressButton("Approve 1 claim · £205.40");
  await pressButton("Approve claim");

  await waitFor(() =>
    expect(screen.queryByText("Approve this claim?")).not.toBeOnTheScreen()
  );
  expect(server.getCalls("approveClaims")).toMatchObject([
    { body: { claims: [{ id: claim.id, version: 2 }] } },
  ]);
});

test("explains each claim that a bulk approval left unchanged", async () => {
  const claims = [buildClaim(), buildClaim()];
  const server = await renderInbox(claims);
  server.setResponse("approveClaims", {
    results: [
      { id: claims[0].id },
      {
        id: claims[1].id,
        errorCode: "invalid_claim_transition",
        latestChange: LATEST_CHANGE,
      },
    ],
  });
  await pressButton("Select unflagged");
  await pressButton("Approve 2 claims · £410.80");

  await pressButton("Approve 2 claims");

  expect(await screen.findByText("1 of 2 claims approved")).toBeOnTheScreen();
  expect(
    screen.getByText(/Sam Reid already approved this claim/)
  ).toBeOnTheScreen();
});

test("requires a reference to mark claims paid", async () => {
  const server = await renderInbox([buildClaim({ status: "approved" })]);
  await userEvent.press(screen.getByRole("tab", { name: "Approved" }));
  await pressButton("Select all");
  await pressButton("Mark 1 paid · £205.40");

  await pressButton("Mark paid");

  expect(
    await screen.findByText("Enter the payment reference")
  ).toBeOnTheScreen();
  expect(server.getCalls("markClaimsPaid")).toEqual([]);
});

test("sends the chosen filter, and offers all claims when none match", async () => {
  const server = await renderInbox([]);
  await pressButton("Filter and sort");
  await userEvent.press(screen.getByRole("radio", { name: "Flagged" }));

  await pressButton("Show claims");

  expect(
    await screen.findByRole("button", { name: "Look in all claims" })
  ).toBeOnTheScreen();
  expect(server.getCalls("listClaims").at(-1).query).toMatchObject({
    queue: "toReview",
    isFlagged: true,
  });
});

describe("with the detail pane", () => {
  beforeEach(() => setWindowWidth(1440));

  test("explains the flags of the first claim", async () => {
    await renderInbox([
      buildClaim({ flags: ["highMileage"], miles: 76, returnTripMiles: 7 }),
    ]);

    expect(
      await screen.findByText(
        "76 miles claimed. The return trip is about 7 miles in a straight line."
      )
    ).toBeOnTheScreen();
  });

  test("tells the officer who acted before their rejection", async () => {
    const server = await renderInbox([buildClaim()]);
    server.setError("rejectClaim", {
      status: 409,
      code: "invalid_claim_transition",
      params: { latestChange: LATEST_CHANGE },
    });
    await pressButton("Reject");
    await pressButton("Needs a receipt");

    await pressButton("Reject claim");

    expect(
      await screen.findByText(/Sam Reid already approved this claim/)
    ).toBeOnTheScreen();
  });
});
