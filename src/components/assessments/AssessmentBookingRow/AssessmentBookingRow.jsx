import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "#styles";
import { formatDoctorName, getBookingState } from "#utils";

import { Touchable } from "../../buttons";
import { Avatar, Icon } from "../../icons";
import { Column, Divider, Row } from "../../layout";
import { AppText } from "../../texts";
import { BookingProgressText } from "./BookingProgressText";

function getAvatarTone(booking, now) {
  if (booking.status === "accepted") return "success";
  const isSeenRequest =
    getBookingState(booking, now) === "requested" && booking.seenAt;
  return isSeenRequest ? "accent" : "neutral";
}

/** A doctor and their answer, for a ListCard. `children` is a button at the right. */
export function AssessmentBookingRow({ booking, now, onPress, children }) {
  const Container = onPress ? Touchable : View;

  return (
    <>
      <Divider />
      <Row>
        <Container style={styles.doctor} onPress={onPress}>
          <Avatar
            name={booking.doctorName}
            tone={getAvatarTone(booking, now)}
          />
          <Column gap="none" isFlexible>
            <Row gap="xs">
              <AppText variant="subheading" style={styles.name}>
                {formatDoctorName(booking.doctorName)}
              </AppText>
              {onPress && <Icon icon={ChevronDown} size={16} />}
            </Row>
            <BookingProgressText booking={booking} now={now} />
          </Column>
        </Container>
        {children}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  doctor: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.badge,
    outlineOffset: -2,
  },
  name: { flexShrink: 1, minWidth: 0 },
});
