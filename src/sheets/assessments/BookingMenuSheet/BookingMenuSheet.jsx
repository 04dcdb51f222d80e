import { useNavigation } from "@react-navigation/native";
import CircleX from "lucide-react-native/icons/circle-x";
import MessageSquare from "lucide-react-native/icons/message-square";
import PhoneCall from "lucide-react-native/icons/phone-call";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { Column, ListRow, Sheet } from "#components";
import {
  formatDoctorName,
  formatPhone,
  hasVacancy,
  isAssessmentOpen,
  joinDetails,
} from "#utils";

import { BookingNoteSheet } from "../../requests";
import { AgreedByPhoneSheet } from "../AgreedByPhoneSheet";
import { AssessmentSheetRow } from "../AssessmentSheetRow";

/** What an AMHP can do about one doctor of an assessment. */
export function BookingMenuSheet({ assessment, booking, onClose }) {
  const { t } = useTranslation("assessments");
  const navigation = useNavigation();
  const { doctorId, doctorName, status } = booking;
  const isActive = ["requested", "accepted"].includes(status);
  const canCancel =
    (isActive && isAssessmentOpen(assessment)) ||
    booking.isAwaitingConfirmation;
  const canAgree =
    status !== "accepted" &&
    assessment.status !== "cancelled" &&
    hasVacancy(assessment);
  const cancelAction =
    status === "accepted" ? "cancelBooking" : "cancelRequest";

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Sheet
      title={formatDoctorName(doctorName)}
      description={joinDetails(...booking.doctorPhones.map(formatPhone))}
      onClose={onClose}
    >
      <Column gap="none">
        {canAgree && (
          <AssessmentSheetRow
            icon={PhoneCall}
            title={t("phone.title")}
            sheet={AgreedByPhoneSheet}
            doctor={{ doctorId, name: doctorName }}
            search={assessment}
            assessmentId={assessment.id}
            onClose={onClose}
          />
        )}
        <ListRow
          icon={MessageSquare}
          title={t("doctors.message")}
          onPress={() => openScreen("DirectMessages", { userId: doctorId })}
        />
        <ListRow
          icon={UserRound}
          title={t("doctors.viewProfile")}
          onPress={() => openScreen("Doctor", { doctorId })}
        />
        {canCancel && (
          <AssessmentSheetRow
            icon={CircleX}
            color="danger"
            title={t(`requests:noteSheet.${cancelAction}.submit`)}
            sheet={BookingNoteSheet}
            action={cancelAction}
            booking={booking}
            onClose={onClose}
          />
        )}
      </Column>
    </Sheet>
  );
}
