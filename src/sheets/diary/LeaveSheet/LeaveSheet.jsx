import CalendarOff from "lucide-react-native/icons/calendar-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Banner,
  DateField,
  showDiaryToast,
  ValidatedFormSheet,
} from "#components";
import {
  useBookingsQuery,
  useClearSlotsMutation,
  useSlotsQuery,
  useValidatedForm,
} from "#hooks";
import {
  filterOverlapping,
  isCompleteDate,
  leaveSchema,
  parseLeaveInterval,
} from "#utils";

/** Clears a range of days, which starts as the single day `date`. */
export function LeaveSheet({ date, onClose }) {
  const { t } = useTranslation("diary");
  const mutation = useClearSlotsMutation();
  const form = useValidatedForm({
    schema: leaveSchema,
    defaultValues: { startDate: date, endDate: date },
    async onSubmit(dates) {
      showDiaryToast(await mutation.mutateAsync(dates), "leave.cleared");
      onClose();
    },
  });
  const dates = useWatch({ control: form.control });
  const interval = parseLeaveInterval(dates);

  function handleStartDateChange(startDate) {
    if (isCompleteDate(startDate) && startDate > dates.endDate) {
      form.setValue("endDate", startDate, { shouldValidate: true });
    }
  }

  return (
    <ValidatedFormSheet
      form={form}
      title={t("leave.title")}
      description={t("leave.description")}
      submitLabel={t("leave.submit")}
      isDestructive
      hasUnsavedChanges={false}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="startDate"
        label={t("leave.startDate")}
        onChange={handleStartDateChange}
      />
      <DateField
        control={form.control}
        name="endDate"
        label={t("leave.endDate")}
        min={dates.startDate}
      />
      {interval && <LeaveEffects interval={interval} />}
    </ValidatedFormSheet>
  );
}

function LeaveEffects({ interval }) {
  const { t } = useTranslation("diary");
  const { data: slots } = useSlotsQuery();
  const { data: bookings = [] } = useBookingsQuery({
    from: interval.start,
    to: interval.end,
  });

  return (
    <>
      {slots && (
        <Banner
          icon={CalendarOff}
          message={t("leave.summary", {
            count: filterOverlapping(slots, interval).length,
          })}
        />
      )}
      {bookings.length > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t("leave.bookings", { count: bookings.length })}
        />
      )}
    </>
  );
}
