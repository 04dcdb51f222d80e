import { i18n } from "#locales";

import { formatDuration, HOUR_MS } from "../time";

const WARNING_THRESHOLD_MS = 8 * HOUR_MS;
const DANGER_THRESHOLD_MS = HOUR_MS;

function getDeadlineTone(remainingMs) {
  if (remainingMs <= DANGER_THRESHOLD_MS) return "danger";
  return remainingMs <= WARNING_THRESHOLD_MS ? "warning" : "accent";
}

/** Returns the `label`, `tone` and `progress` of a holding power's countdown. */
export function getDeadlineCountdown({ holdingStartedAt, deadlineAt }, now) {
  const remainingMs = Date.parse(deadlineAt) - now;
  const totalMs = Date.parse(deadlineAt) - Date.parse(holdingStartedAt);
  const hasEnded = remainingMs <= 0;
  return {
    hasEnded,
    label: hasEnded
      ? i18n.t("assessments:deadline.passed")
      : i18n.t("assessments:deadline.remaining", {
          duration: formatDuration(remainingMs),
        }),
    tone: getDeadlineTone(remainingMs),
    progress: 1 - remainingMs / totalMs,
  };
}
