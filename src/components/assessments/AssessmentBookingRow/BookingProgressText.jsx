import { useTranslation } from "react-i18next";

import {
  formatReplyCountdown,
  formatTime,
  getBookingState,
  joinDetails,
  shouldSuggestCall,
} from "#utils";

import { AppText } from "../../texts";

const COLOR_BY_STATE = {
  accepted: "success",
  attended: "success",
  awaitingConfirmation: "success",
  expired: "warning",
  declined: "danger",
  withdrawn: "danger",
  doctorUnavailable: "danger",
};

function getLabelKey(booking, state) {
  if (state === "requested") return booking.seenAt ? "seen" : "sent";
  if (!["accepted", "awaitingConfirmation"].includes(state)) return state;
  return booking.isAgreedByPhone ? "agreedByPhone" : "accepted";
}

/** How far a booking has got, in the AMHP's terms. */
export function BookingProgressText({ booking, now }) {
  const { t } = useTranslation("assessments");
  const state = getBookingState(booking, now);
  const labelKey = getLabelKey(booking, state);
  const label = t(`progress.${labelKey}`);
  const color = COLOR_BY_STATE[state];
  const hasReplyTime =
    ["accepted", "declined"].includes(labelKey) && Boolean(booking.respondedAt);
  const warning =
    (booking.isAwaitingConfirmation && t("progress.awaitingConfirmation")) ||
    (shouldSuggestCall(booking, now) && t("progress.suggestCall"));

  return (
    <>
      <AppText variant="secondary" color="textMuted">
        {color ? (
          <AppText variant="secondary" weight="semibold" color={color}>
            {label}
          </AppText>
        ) : (
          joinDetails(
            label,
            state === "requested" && formatReplyCountdown(booking, now)
          )
        )}
        {hasReplyTime &&
          ` ${t("progress.repliedAt", { time: formatTime(booking.respondedAt) })}`}
      </AppText>
      {warning && (
        <AppText variant="secondary" weight="medium" color="warning">
          {warning}
        </AppText>
      )}
      {Boolean(booking.note) && (
        <AppText variant="secondary">
          {t("progress.note", { note: booking.note })}
        </AppText>
      )}
    </>
  );
}
