import { joinDetails } from "../text";
import { formatDayAndTime } from "../time";

const BOOKING_STATUS_ORDER = [
  "accepted",
  "requested",
  "expired",
  "declined",
  "cancelled",
];

export function isAssessmentOpen({ status }) {
  return !["completed", "cancelled"].includes(status);
}

export function hasVacancy({ acceptedDoctorCount, requiredDoctorCount }) {
  return acceptedDoctorCount < requiredDoctorCount;
}

/** A holding power keeps running while the service user waits for a bed. */
export function hasRunningDeadline(assessment) {
  return (
    Boolean(assessment.deadlineAt) &&
    (isAssessmentOpen(assessment) || assessment.outcome === "awaitingBed")
  );
}

/** "JM · LAM-20417" */
export function formatServiceUserLabel({ serviceUserInitials, localRef }) {
  return joinDetails(serviceUserInitials, localRef);
}

/** "Today 16:00 · SE5 8AZ", or the district where the postcode is withheld. */
export function formatTimeAndPlace({
  scheduledAt,
  postcode,
  details,
  district,
}) {
  return joinDetails(
    formatDayAndTime(scheduledAt),
    postcode ?? details?.postcode ?? district
  );
}

/** Returns each doctor's latest booking from `bookings`, which are oldest first. */
export function getLatestBookings(bookings) {
  const bookingByDoctorId = new Map(
    bookings.map((booking) => [booking.doctorId, booking])
  );
  const getRank = ({ status }) => BOOKING_STATUS_ORDER.indexOf(status);
  return [...bookingByDoctorId.values()].sort(
    (first, second) => getRank(first) - getRank(second)
  );
}
