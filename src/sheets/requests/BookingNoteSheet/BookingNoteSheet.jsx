import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast, TextField, ValidatedFormSheet } from "#components";
import {
  useAcceptBookingMutation,
  useCancelBookingMutation,
  useDeclineBookingMutation,
  useValidatedForm,
} from "#hooks";
import {
  bookingNoteSchema,
  bookingReasonSchema,
  formatDoctorName,
} from "#utils";

/**
 * Performs `action` on a booking with a note, which is a required reason when it
 * ends an accepted booking.
 *
 * @param {object} props
 * @param {"accept" | "decline" | "withdraw" | "cancelRequest" | "cancelBooking"} props.action
 */
export function BookingNoteSheet({ action, booking, onDone, onClose }) {
  const { t } = useTranslation("requests");
  const acceptMutation = useAcceptBookingMutation();
  const declineMutation = useDeclineBookingMutation();
  const cancelMutation = useCancelBookingMutation();
  const isReasonRequired = ["withdraw", "cancelBooking"].includes(action);
  // Fixed on opening, so that a reschedule behind the sheet is not accepted unseen.
  const [version] = useState(booking.version);

  function sendAction(body) {
    if (action === "accept")
      return acceptMutation.mutateAsync({ ...body, version });
    return (
      action === "decline" ? declineMutation : cancelMutation
    ).mutateAsync(body);
  }

  const form = useValidatedForm({
    schema: isReasonRequired ? bookingReasonSchema : bookingNoteSchema,
    defaultValues: { note: "" },
    onSubmit: async ({ note }) => {
      await sendAction({ bookingId: booking.id, note });
      onClose();
      showToast(t(`noteSheet.${action}.done`));
      onDone?.();
    },
  });

  return (
    <ValidatedFormSheet
      form={form}
      title={t(`noteSheet.${action}.title`)}
      description={t(`noteSheet.${action}.description`, {
        amhpName: booking.amhpName,
        doctorName: formatDoctorName(booking.doctorName),
      })}
      submitLabel={t(`noteSheet.${action}.submit`)}
      isDestructive={action !== "accept"}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label={t(isReasonRequired ? "noteSheet.reason" : "noteSheet.note")}
        isOptional={!isReasonRequired}
        multiline
      />
    </ValidatedFormSheet>
  );
}
