import { createTeam } from "../support";
import { getOffsetTime } from "../support/assessments";

/** Creates a team whose organisation pays a fee of 20000p and 45p a mile. */
export async function createPayingTeam({
  doctorName = "Asha Verma",
  ...fields
} = {}) {
  const { doctors, ...team } = await createTeam({
    doctorNames: [doctorName],
    ...fields,
  });
  await team.admin.api.patch(`/organisations/${team.organisation.id}`, {
    feeRates: { Standard: 20000, "Out of hours": 25000 },
    mileageRatePence: 45,
  });
  return { ...team, doctor: doctors[0] };
}

export async function createAttendedAssessment(
  { organisation, amhp, doctor },
  localRef = "LAM-20417"
) {
  const assessment = await amhp.api.post("/assessments", {
    postcode: "SE5 8AZ",
    scheduledAt: getOffsetTime(24),
    serviceUserInitials: "JM",
    localRef,
  });
  const { items: bookings } = await amhp.api.post(
    `/assessments/${assessment.id}/bookings`,
    { doctorIds: [doctor.id] }
  );
  await doctor.api.post(`/bookings/${bookings[0].id}/accept`, {});
  return amhp.api.post(`/assessments/${assessment.id}/complete`, {
    outcome: "section2",
    suggestedPayerId: organisation.id,
  });
}

export async function createSubmittedClaim(team, { localRef, ...fields } = {}) {
  const assessment = await createAttendedAssessment(team, localRef);
  const claim = await team.doctor.api.post("/claims", {
    assessmentId: assessment.id,
    payingOrgId: team.organisation.id,
    feeType: "Standard",
    miles: 12,
    ...fields,
  });
  return team.doctor.api.post(`/claims/${claim.id}/submit`, {
    isDeclarationAccepted: true,
  });
}
