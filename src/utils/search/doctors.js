import { i18n } from "#locales";

import { countCalendarDays, formatTime } from "../time";
import { MAX_SELECTED_DOCTORS } from "./criteria";

export function canRequestDoctor({ isApproved, bookingStatus }) {
  return isApproved && !["requested", "accepted"].includes(bookingStatus);
}

/** Takes the first `doctors` who are neither booked nor already asked. */
export function selectNearestDoctors(doctors) {
  return doctors
    .filter((doctor) => !doctor.isBooked && !doctor.bookingStatus)
    .slice(0, MAX_SELECTED_DOCTORS);
}

/** "09:00–17:00", or "20:00–08:00 next day" */
export function formatAvailabilityWindow(start, end) {
  const key = countCalendarDays(start, end) > 0 ? "overnight" : "sameDay";
  return i18n.t(`search:availability.${key}`, {
    start: formatTime(start),
    end: formatTime(end),
  });
}

export function formatDoctorAvailability(
  { availableFrom, availableUntil },
  now = Date.now()
) {
  if (!availableFrom) return i18n.t("search:availability.none");
  if (Date.parse(availableFrom) > now || Date.parse(availableUntil) <= now) {
    return i18n.t("search:availability.window", {
      window: formatAvailabilityWindow(availableFrom, availableUntil),
    });
  }
  const key =
    countCalendarDays(now, availableUntil) > 0 ? "untilTomorrow" : "until";
  return i18n.t(`search:availability.${key}`, {
    time: formatTime(availableUntil),
  });
}
