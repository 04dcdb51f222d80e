import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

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
      <Row canWrap>
        <Column gap="none" style={styles.text}>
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

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexBasis: 190 },
});
