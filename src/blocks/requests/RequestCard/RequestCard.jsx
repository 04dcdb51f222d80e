import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Banner,
  Button,
  CallButton,
  Card,
  Column,
  MeetingDetailsText,
  RequestSummary,
  Row,
  showToast,
} from "#components";
import {
  useAcceptBookingMutation,
  useConfirmBookingMutation,
  useSeenMarker,
} from "#hooks";
import { BookingNoteSheet } from "#sheets";
import { spacing } from "#styles";
import { getErrorMessage } from "#utils";

/** A request, phone agreement or reschedule that awaits the doctor's answer. */
export function RequestCard({ booking, now, onAccepted }) {
  const { t } = useTranslation("requests");
  const [sheetAction, setSheetAction] = useState(null);
  const acceptMutation = useAcceptBookingMutation();
  const confirmMutation = useConfirmBookingMutation();
  const { amhpName } = booking;
  const isRequest = booking.status === "requested";
  const mutation = isRequest ? acceptMutation : confirmMutation;
  const refusalAction = isRequest ? "decline" : "withdraw";
  useSeenMarker(booking);

  async function handleAccept() {
    try {
      await mutation.mutateAsync({
        bookingId: booking.id,
        version: booking.version,
      });
      showToast(t(isRequest ? "noteSheet.accept.done" : "request.confirmed"));
      onAccepted?.();
    } catch (error) {
      // A toast outlives the card, which a refused request removes.
      showToast(getErrorMessage(error), "danger");
    }
  }

  return (
    <Card>
      <RequestSummary booking={booking} now={now} />
      <MeetingDetailsText text={booking.details?.meetingDetails} />
      {!isRequest && (
        <Banner
          tone="warning"
          message={t(
            booking.details ? "request.rescheduled" : "request.agreedByPhone",
            { amhpName }
          )}
        />
      )}
      <Column gap="sm">
        <Button
          label={t(isRequest ? "request.accept" : "request.confirm")}
          isLoading={mutation.isPending}
          onPress={handleAccept}
        />
        <Row>
          <CallButton
            isFlexible
            name={amhpName}
            phone={booking.amhpPhones[0]}
          />
          <Button
            isFlexible
            variant="secondary"
            label={t(`request.${refusalAction}`)}
            onPress={() => setSheetAction(refusalAction)}
          />
        </Row>
        {isRequest && (
          <Button
            isCompact
            variant="text"
            label={t("noteSheet.accept.title")}
            style={styles.noteButton}
            onPress={() => setSheetAction("accept")}
          />
        )}
      </Column>
      {sheetAction && (
        <BookingNoteSheet
          action={sheetAction}
          booking={booking}
          onDone={sheetAction === "accept" ? onAccepted : undefined}
          onClose={() => setSheetAction(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  noteButton: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
