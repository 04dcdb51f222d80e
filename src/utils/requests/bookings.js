import { i18n } from "#locales";

import { MINUTE_MS } from "../time";

const CALL_SUGGESTION_DELAY_MS = 3 * MINUTE_MS;

/**
 * Refines a booking's status into the key of its wording. A request expires by
 * the device's clock too, so that the state is right offline.
 */
export function getBookingState(booking, now) {
  switch (booking.status) {
    case "requested":
      return Date.parse(booking.expiresAt) <= now ? "expired" : "requested";
    case "accepted":
      if (booking.isAwaitingConfirmation) return "awaitingConfirmation";
      return booking.assessmentStatus === "completed" ? "attended" : "accepted";
    case "cancelled":
      return booking.cancellationReason;
    default:
      return booking.status;
  }
}

export function isBookingPending({ status, isAwaitingConfirmation }) {
  return status === "requested" || isAwaitingConfirmation;
}

export function shouldSuggestCall(booking, now) {
  return (
    getBookingState(booking, now) === "requested" &&
    !booking.seenAt &&
    now - Date.parse(booking.createdAt) >= CALL_SUGGESTION_DELAY_MS
  );
}

/** "24 min to reply" */
export function formatReplyCountdown({ createdAt, expiresAt }, now) {
  // `now` can predate a request that arrived since the last tick.
  const remainingMs =
    Date.parse(expiresAt) - Math.max(now, Date.parse(createdAt));
  return i18n.t("requests:replyCountdown", {
    minutes: Math.ceil(remainingMs / MINUTE_MS),
  });
}
