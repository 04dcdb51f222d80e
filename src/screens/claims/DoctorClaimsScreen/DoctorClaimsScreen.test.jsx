import { screen } from "@testing-library/react-native";

import { pressButton, renderScreen } from "#testing";

import {
  buildClaim,
  buildClaimableAssessment,
  createDoctorClaimsServer,
} from "../../../../dev/testing/claimRecords";
import { DoctorClaimsScreen } from "./DoctorClaimsScreen";

test("groups claims by status below the unclaimed assessments", async () => {
  const server = createDoctorClaimsServer({
    claims: [
      buildClaim(),
      buildClaim({ status: "rejected", rejectionReason: "No receipt" }),
    ],
    assessments: [buildClaimableAssessment()],
  });

  await renderScreen(DoctorClaimsScreen, { server });

  expect(await screen.findByText("No receipt")).toBeOnTheScreen();
  expect(
    screen.getAllByRole("heading").map(({ children }) => children[0])
  ).toEqual(["Claims", "Ready to claim", "Rejected", "Submitted"]);
});

test("shows what each payer owes", async () => {
  const server = createDoctorClaimsServer({ claims: [buildClaim()] });
  server.setResponse("getDoctorClaimTotals", {
    awaitingPaymentByPayer: [
      { payingOrgName: "Fell ICB", claimCount: 5, totalPence: 102700 },
    ],
  });
  await renderScreen(DoctorClaimsScreen, { server });

  await pressButton(/Awaiting payment/);

  expect(screen.getByText("Fell ICB")).toBeOnTheScreen();
  expect(screen.getByText("£1,027.00")).toBeOnTheScreen();
});

test("says when there are no claims", async () => {
  await renderScreen(DoctorClaimsScreen, {
    server: createDoctorClaimsServer(),
  });

  expect(await screen.findByText("No claims")).toBeOnTheScreen();
});

test("offers a retry when the list fails to load", async () => {
  const server = createDoctorClaimsServer();
  server.setError("listClaims", { status: 503, code: "database_unavailable" });

  await renderScreen(DoctorClaimsScreen, { server });

  expect(
    await screen.findByRole("button", { name: "Try again" })
  ).toBeOnTheScreen();
});
