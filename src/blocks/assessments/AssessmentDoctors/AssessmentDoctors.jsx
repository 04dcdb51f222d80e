import { useNavigation } from "@react-navigation/native";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  AssessmentBookingRow,
  AssessmentStatusBadge,
  Button,
  CallButton,
  ListCard,
  ListRow,
  SectionHeader,
  showToast,
} from "#components";
import { useRequestBookingsMutation } from "#hooks";
import { BookingMenuSheet } from "#sheets";
import { spacing } from "#styles";
import {
  formatDoctorName,
  getBookingState,
  getErrorMessage,
  getLatestBookings,
  hasVacancy,
  isAssessmentOpen,
} from "#utils";

export function AssessmentDoctors({ assessment, now, isOwner }) {
  const { t } = useTranslation("assessments");
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState(null);
  const bookings = getLatestBookings(assessment.bookings);
  const selectedBooking = bookings.find(({ id }) => id === selectedId);
  const canAsk =
    isOwner && isAssessmentOpen(assessment) && hasVacancy(assessment);

  return (
    <>
      <SectionHeader title={t("doctors.title")}>
        <AssessmentStatusBadge assessment={assessment} />
      </SectionHeader>
      <ListCard>
        {bookings.length === 0 && <ListRow title={t("doctors.none")} />}
        {bookings.map((booking) => (
          <AssessmentBookingRow
            key={booking.id}
            booking={{ ...booking, assessmentStatus: assessment.status }}
            now={now}
            onPress={isOwner ? () => setSelectedId(booking.id) : undefined}
          >
            {canAsk && getBookingState(booking, now) === "expired" ? (
              <AskAgainButton booking={booking} />
            ) : (
              <CallButton
                isIconOnly
                name={formatDoctorName(booking.doctorName)}
                phone={booking.doctorPhones[0]}
              />
            )}
          </AssessmentBookingRow>
        ))}
        {canAsk && (
          <Button
            isCompact
            variant="tonal"
            icon={UserPlus}
            label={t(bookings.length > 0 ? "doctors.askMore" : "doctors.find")}
            style={styles.askButton}
            onPress={() =>
              navigation.navigate("Search", { assessmentId: assessment.id })
            }
          />
        )}
      </ListCard>
      {selectedBooking && (
        <BookingMenuSheet
          assessment={assessment}
          booking={selectedBooking}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

function AskAgainButton({ booking: { assessmentId, doctorId, doctorName } }) {
  const { t } = useTranslation("assessments");
  const requestMutation = useRequestBookingsMutation();

  function sendRequest() {
    requestMutation.mutate(
      { assessmentId, doctorIds: [doctorId] },
      { onError: (error) => showToast(getErrorMessage(error), "danger") }
    );
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={t("doctors.askAgain")}
      aria-label={t("doctors.askAgainName", {
        name: formatDoctorName(doctorName),
      })}
      isLoading={requestMutation.isPending}
      onPress={sendRequest}
    />
  );
}

const styles = StyleSheet.create({
  askButton: { marginBottom: spacing.md },
});
