import { i18n } from "#locales";

import { formatDuration, HOUR_MS } from "../time";

function getDeadlineTone(remainingMs) {
  if (remainingMs <= HOUR_MS) return "danger";
  return remainingMs <= 8 * HOUR_MS ? "warning" : "accent";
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
