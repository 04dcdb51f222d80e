import { createId } from "./testServer";

/** Returns the ISO instant that is `minutes` from now. */
export function getOffsetTime(minutes) {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function buildAssessment(fields) {
  return {
    id: createId(),
    reference: "A-7K3M9C",
    status: "booking",
    postcode: "SE5 8AZ",
    scheduledAt: getOffsetTime(120),
    durationMinutes: 120,
    serviceUserInitials: "JM",
    localRef: "LAM-20417",
    requiredDoctorCount: 2,
    acceptedDoctorCount: 0,
    version: 1,
    ...fields,
  };
}

export function buildBooking(fields) {
  return {
    id: createId(),
    assessmentId: createId(),
    assessmentStatus: "booking",
    status: "requested",
    doctorId: createId(),
    doctorName: "Priya Nair",
    doctorPhones: ["+447700900123"],
    amhpName: "Alex Morgan",
    amhpPhones: ["+447700900456"],
    district: "SE5",
    scheduledAt: getOffsetTime(120),
    createdAt: getOffsetTime(-1),
    expiresAt: getOffsetTime(29),
    version: 1,
    ...fields,
  };
}
