import { useNavigation } from "@react-navigation/native";
import { createContext, use, useState } from "react";

import { useInvalidateDoctors } from "#hooks";
import { AgreedByPhoneSheet, RequestBookingSheet } from "#sheets";

const DoctorActionsContext = createContext(null);

/** Returns `openDoctor`, `requestDoctors` and `recordPhoneAgreement`. */
export function useDoctorActions() {
  return use(DoctorActionsContext);
}

/**
 * Lets `children` open and book doctors for `criteria`. A booking leads to its
 * assessment.
 *
 * @param {object} props
 * @param {(assessmentId: string) => void} [props.onRequested]
 */
export function DoctorActionsProvider({ criteria, onRequested, children }) {
  const navigation = useNavigation();
  const invalidateDoctors = useInvalidateDoctors();
  const [doctorsToRequest, setDoctorsToRequest] = useState(null);
  const [agreedDoctor, setAgreedDoctor] = useState(null);
  const { assessmentId, postcode, scheduledAt, expertise } = criteria;

  function closeSheets() {
    setDoctorsToRequest(null);
    setAgreedDoctor(null);
  }

  function openAssessment(bookedAssessmentId) {
    closeSheets();
    onRequested?.(bookedAssessmentId);
    navigation.navigate("Assessment", { assessmentId: bookedAssessmentId });
    if (assessmentId) invalidateDoctors();
  }

  const actions = {
    openDoctor: ({ doctorId }) =>
      navigation.navigate("Doctor", { doctorId, assessmentId }),
    requestDoctors: setDoctorsToRequest,
    recordPhoneAgreement: setAgreedDoctor,
  };
  const sheetProps = {
    assessmentId,
    search: { postcode, scheduledAt, expertise },
    onClose: closeSheets,
    onRequested: openAssessment,
  };

  return (
    <DoctorActionsContext value={actions}>
      {children}
      {doctorsToRequest && (
        <RequestBookingSheet doctors={doctorsToRequest} {...sheetProps} />
      )}
      {agreedDoctor && (
        <AgreedByPhoneSheet doctor={agreedDoctor} {...sheetProps} />
      )}
    </DoctorActionsContext>
  );
}
