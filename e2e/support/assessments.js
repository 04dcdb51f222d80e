const HOUR_MS = 3_600_000;

/** Returns the ISO instant that is `hours` from now. */
export function getOffsetTime(hours) {
  return new Date(Date.now() + hours * HOUR_MS).toISOString();
}

export function createAssessment(amhp, fields) {
  return amhp.api.post("/assessments", {
    postcode: "SE5 8AZ",
    scheduledAt: getOffsetTime(2),
    serviceUserInitials: "JM",
    localRef: "LAM-20417",
    ...fields,
  });
}

/** Returns one booking for each of `doctors`, in the same order. */
export async function requestBookings(amhp, assessment, doctors) {
  const { items } = await amhp.api.post(
    `/assessments/${assessment.id}/bookings`,
    { doctorIds: doctors.map(({ id }) => id) }
  );
  return items;
}
