// The claims that wait for the doctor come first.
const STATUS_ORDER = [
  "rejected",
  "draft",
  "submitted",
  "underReview",
  "approved",
  "paid",
];

export function isClaimEditable({ status }) {
  return status === "draft" || status === "rejected";
}

export function isClaimUndecided({ status }) {
  return status === "submitted" || status === "underReview";
}

/** Returns the rows of a doctor's list: each group's heading, then its items. */
export function buildClaimRows(claims, claimableAssessments) {
  const claimedIds = new Set(claims.map((claim) => claim.assessmentId));
  const readyRows = claimableAssessments
    .filter(({ assessmentId }) => !claimedIds.has(assessmentId))
    .map((item) => ({ type: "assessment", id: item.assessmentId, item }));
  const claimRows = [...claims]
    .sort((first, second) => second.assessedAt.localeCompare(first.assessedAt))
    .map((item) => ({ type: "claim", id: item.id, item }));
  const groups = [
    ["ready", readyRows],
    ...STATUS_ORDER.map((status) => [
      status,
      claimRows.filter(({ item }) => item.status === status),
    ]),
  ];
  return groups.flatMap(([id, rows]) =>
    rows.length > 0 ? [{ type: "heading", id }, ...rows] : []
  );
}
