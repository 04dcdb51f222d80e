import { i18n } from "#locales";

import { getErrorMessage } from "../errors";
import { joinDetails } from "../text";
import { countCalendarDays, formatDate, formatTime } from "../time";

/** "12 Jan · SE5" */
export function formatClaimTitle({ assessedAt, district }) {
  return joinDetails(formatDate(assessedAt), district);
}

/** "Today" or "3 days" while a claim waits; otherwise null. */
export function formatClaimAge({ status, submittedAt }) {
  if (status === "paid" || status === "rejected") return null;
  const count = countCalendarDays(submittedAt, Date.now());
  return count > 0 ? i18n.t("time.days", { count }) : i18n.t("time.today");
}

/** "4.50", the text of a money field. */
export function formatPoundsInput(pence) {
  return (pence / 100).toFixed(2);
}

/** Explains a refused decision, naming the person who changed the claim first. */
export function getDecisionErrorMessage(code, latestChange) {
  const isConflict = ["invalid_claim_transition", "stale_version"].includes(
    code
  );
  if (!isConflict || !latestChange) return getErrorMessage({ code });
  const { status, byUserName, at } = latestChange;
  return i18n.t(`claims:conflicts.${status}`, {
    name: byUserName,
    date: formatDate(at),
    time: formatTime(at),
  });
}
