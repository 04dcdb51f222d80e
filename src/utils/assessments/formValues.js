import { formatDoctorName } from "../people";
import { formatTime, toDateString, toInstant } from "../time";

export function splitInstant(instant) {
  return { date: toDateString(instant), time: formatTime(instant) };
}

/**
 * Returns the instant of `date` and `time`, or undefined if they still show
 * `original`, whose seconds and UTC offset the two fields cannot hold.
 */
export function getChangedInstant({ date, time }, original) {
  const isUnchanged =
    original &&
    date === toDateString(original) &&
    time === formatTime(original);
  return isUnchanged ? undefined : toInstant(date, time);
}

export function getAmhpServices(user) {
  return user.organisations.filter(({ type }) => type !== "paying");
}

export function getNewAssessmentValues(user) {
  const services = getAmhpServices(user);
  return {
    serviceUserInitials: "",
    localRef: "",
    orgId: services.length > 1 ? "" : services[0]?.id,
  };
}

export function getBookedDoctorOptions(bookings) {
  return bookings.map(({ doctorId, doctorName }) => ({
    value: doctorId,
    label: formatDoctorName(doctorName),
  }));
}
