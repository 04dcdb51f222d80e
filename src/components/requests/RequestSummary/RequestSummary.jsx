import Building from "lucide-react-native/icons/building";
import Clock from "lucide-react-native/icons/clock";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { formatDay, formatDuration, formatTime, MINUTE_MS } from "#utils";

import { Badge, IconText } from "../../labels";
import { Column, Row } from "../../layout";
import { AppText } from "../../texts";
import { BookingStateBadge } from "../BookingStateBadge";

/** Where, when and with whom: what a doctor needs in order to answer. */
export function RequestSummary({ booking, now }) {
  const { t } = useTranslation("requests");
  const { scheduledAt, distanceMiles, expertise } = booking;
  const isSecondDoctor =
    booking.status === "requested" && booking.isSecondDoctor;

  return (
    <>
      <Row justify="space-between" canWrap>
        <BookingStateBadge booking={booking} now={now} />
        {distanceMiles !== null && (
          <AppText variant="secondary" color="textMuted">
            {t("request.distance", { count: Math.round(distanceMiles) })}
          </AppText>
        )}
      </Row>
      <Column gap="none">
        {/* With proportional figures, kerning makes "SE1 7EH" read as "SE17EH". */}
        <AppText variant="title" isTabular selectable>
          {booking.details?.postcode ?? booking.district}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {booking.areaName}
        </AppText>
      </Column>
      <Column gap="xs">
        <IconText icon={Clock}>
          {t("request.time", {
            day: formatDay(scheduledAt, now),
            time: formatTime(scheduledAt),
            duration: formatDuration(booking.durationMinutes * MINUTE_MS),
          })}
        </IconText>
        <IconText icon={UserRound}>
          {t("request.amhp", { name: booking.amhpName })}
        </IconText>
        <IconText icon={Building}>{booking.organisationName}</IconText>
      </Column>
      {(expertise.length > 0 || isSecondDoctor) && (
        <Row canWrap>
          {expertise.map((value) => (
            <Badge key={value} tone="primary" label={t(`expertise.${value}`)} />
          ))}
          {isSecondDoctor && <Badge label={t("request.secondDoctor")} />}
        </Row>
      )}
    </>
  );
}
