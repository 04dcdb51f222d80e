import { useTranslation } from "react-i18next";

import { formatTimeAndPlace, getBookingState } from "#utils";

import { Card } from "../../cards";
import { Column, Row } from "../../layout";
import { AppText } from "../../texts";
import { BookingStateBadge } from "../BookingStateBadge";

export function BookingSummaryCard({ booking, now, isSelected, onPress }) {
  const { t } = useTranslation("requests");
  const { details, amhpName } = booking;

  return (
    <Card outline={isSelected && "primary"} onPress={onPress}>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="subheading">{formatTimeAndPlace(booking)}</AppText>
          <AppText variant="secondary" color="textMuted">
            {details
              ? t("list.participants", {
                  initials: details.serviceUserInitials,
                  amhpName,
                })
              : t(`states.${getBookingState(booking, now)}.description`)}
          </AppText>
        </Column>
        <BookingStateBadge booking={booking} now={now} />
      </Row>
    </Card>
  );
}
