import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";

import { formatTime } from "#utils";

import { Badge } from "../../labels/Badge";
import { Row } from "../../layout/Row";

const TONE_BY_BOOKING_STATUS = {
  requested: "accent",
  accepted: "success",
  declined: "danger",
  expired: "warning",
  cancelled: "neutral",
};

/** A doctor's status at the searched time, expertise and other languages. */
export function DoctorBadges({ doctor }) {
  const { t } = useTranslation("search");
  const { bookingStatus } = doctor;

  return (
    <Row gap="xs" canWrap>
      {bookingStatus && (
        <Badge
          tone={TONE_BY_BOOKING_STATUS[bookingStatus]}
          label={t(`bookingStatuses.${bookingStatus}`)}
        />
      )}
      <EligibilityBadge doctor={doctor} />
      {doctor.expertise.map((value) => (
        <Badge key={value} tone="primary" label={t(`expertise.${value}`)} />
      ))}
      {doctor.languages
        .filter((value) => value !== "english")
        .map((value) => (
          <Badge key={value} label={t(`languages.${value}`)} />
        ))}
      {doctor.isLive && (
        <Badge tone="accent" icon={Navigation} label={t("badges.live")} />
      )}
    </Row>
  );
}

function EligibilityBadge({ doctor }) {
  const { t } = useTranslation("search");

  if (!doctor.isApproved) {
    return (
      <Badge tone="danger" icon={CircleAlert} label={t("badges.notApproved")} />
    );
  }
  if (doctor.isBooked && doctor.bookingStatus !== "accepted") {
    const label = t("badges.booked", {
      start: formatTime(doctor.bookedFrom),
      end: formatTime(doctor.bookedUntil),
    });
    return <Badge tone="warning" icon={Clock} label={label} />;
  }
  return (
    <Badge tone="success" icon={CircleCheck} label={t("badges.approved")} />
  );
}
