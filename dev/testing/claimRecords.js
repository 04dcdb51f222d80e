import { createId, createTestServer } from "./testServer";

const PAYER_ID = createId();

export const RATES = {
  effectiveFrom: "2025-04-01",
  feeRates: { Standard: 20000, "Out of hours": 25000 },
  mileageRatePence: 45,
};

export function buildClaimableAssessment(fields) {
  return {
    assessmentId: createId(),
    assessedAt: "2026-01-12T16:00:00Z",
    district: "SE5",
    serviceUserInitials: "JM",
    localRef: "LAM-20417",
    suggestedPayerId: PAYER_ID,
    ...fields,
  };
}

export function buildClaim(fields) {
  const { suggestedPayerId, ...assessment } = buildClaimableAssessment();
  return {
    ...assessment,
    id: createId(),
    reference: "C-100001",
    status: "submitted",
    version: 2,
    doctorName: "Priya Nair",
    payingOrgId: suggestedPayerId,
    payingOrgName: "Riverside ICB",
    feeType: "Standard",
    feePence: 20000,
    miles: 12,
    mileageRatePence: 45,
    mileagePence: 540,
    expensesPence: 0,
    expensesDescription: "",
    totalPence: 20540,
    submittedAt: "2026-01-13T09:00:00Z",
    ...fields,
  };
}

/** Creates a server with a doctor's `claims` and `assessments`, and two payers. */
export function createDoctorClaimsServer({
  claims = [],
  assessments = [],
} = {}) {
  const server = createTestServer();
  const fellRates = {
    ...RATES,
    feeRates: { Visit: 18000 },
    mileageRatePence: 50,
  };
  server.setResponse("listOrganisations", {
    items: [
      { id: PAYER_ID, name: "Riverside ICB", rateSchedules: [RATES] },
      { id: createId(), name: "Fell ICB", rateSchedules: [fellRates] },
    ],
  });
  server.setResponse("listClaimableAssessments", { items: assessments });
  server.setResponse("getDoctorClaimTotals", {});
  server.addRecords("/claims", claims);
  return server;
}
