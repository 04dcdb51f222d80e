import { useNavigation } from "@react-navigation/native";
import MessageSquare from "lucide-react-native/icons/message-square";
import { useTranslation } from "react-i18next";

import {
  Button,
  DeadlineCard,
  ListCard,
  ListRow,
  QueryView,
} from "#components";
import { useBookingQuery, useDisclosure, useNow } from "#hooks";
import { BookingNoteSheet } from "#sheets";
import {
  formatServiceUserLabel,
  formatTimeAndPlace,
  getBookingState,
  hasRunningDeadline,
  isBookingPending,
} from "#utils";

import { AssessmentLinks } from "../../assessments/AssessmentLinks";
import { RequestCard } from "../RequestCard";
import { AnsweredBookingCard } from "./AnsweredBookingCard";
import { ParticipantsSection } from "./ParticipantsSection";

/** A doctor's booking inside `frame`, which is Screen or PaneFrame. */
export function BookingDetail({ bookingId, frame: Frame }) {
  const { t } = useTranslation("requests");
  const navigation = useNavigation();
  const now = useNow();
  const withdrawSheet = useDisclosure();
  const query = useBookingQuery(bookingId);
  const booking = query.data;

  if (!booking) {
    return (
      <Frame title={t("booking.title")}>
        <QueryView query={query} />
      </Frame>
    );
  }

  const { assessmentId, reference, details } = booking;
  const state = getBookingState(booking, now);

  return (
    <Frame
      title={
        details
          ? formatServiceUserLabel(details)
          : t("booking.requestTitle", { reference })
      }
      subtitle={formatTimeAndPlace(booking)}
      footer={
        state === "attended" && (
          <Button
            label={t("booking.claim")}
            onPress={() => navigation.navigate("NewClaim", { assessmentId })}
          />
        )
      }
      onRefresh={query.refetch}
    >
      {isBookingPending(booking) ? (
        <RequestCard booking={booking} now={now} />
      ) : (
        <AnsweredBookingCard booking={booking} now={now} />
      )}
      {hasRunningDeadline({ ...details, status: booking.assessmentStatus }) && (
        <DeadlineCard assessment={details} now={now} />
      )}
      {details ? (
        <>
          <ParticipantsSection booking={booking} />
          <AssessmentLinks assessmentId={assessmentId} />
        </>
      ) : (
        <ListCard>
          <ListRow
            icon={MessageSquare}
            title={t("booking.message", { name: booking.amhpName })}
            onPress={() =>
              navigation.navigate("DirectMessages", { userId: booking.amhpId })
            }
          />
        </ListCard>
      )}
      {state === "accepted" && (
        <Button
          variant="dangerOutline"
          label={t("booking.withdraw")}
          onPress={withdrawSheet.open}
        />
      )}
      {withdrawSheet.isOpen && (
        <BookingNoteSheet
          action="withdraw"
          booking={booking}
          onClose={withdrawSheet.close}
        />
      )}
    </Frame>
  );
}
