import Check from "lucide-react-native/icons/check";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";

import { formatReplyCountdown, getBookingState } from "#utils";

import { Badge } from "../../labels";

const APPEARANCE_BY_STATE = {
  requested: { tone: "warning", icon: Timer },
  awaitingConfirmation: { tone: "warning" },
  accepted: { tone: "success", icon: Check },
  attended: { tone: "accent", icon: Check },
};

export function BookingStateBadge({ booking, now }) {
  const { t } = useTranslation("requests");
  const state = getBookingState(booking, now);
  const label =
    state === "requested"
      ? formatReplyCountdown(booking, now)
      : t(`states.${state}.label`);

  return <Badge label={label} {...APPEARANCE_BY_STATE[state]} />;
}
