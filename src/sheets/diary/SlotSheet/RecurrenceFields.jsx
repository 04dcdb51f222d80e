import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  SelectField,
  ToggleField,
  useFieldProps,
  WeekdayPicker,
} from "#components";
import {
  addDays,
  formatDate,
  getOccurrenceOffsets,
  MAX_WEEK_COUNT,
} from "#utils";

const WEEK_COUNTS = Array.from(
  { length: MAX_WEEK_COUNT },
  (_, index) => index + 1
);

export function RecurrenceFields({ control }) {
  const { t } = useTranslation("diary");
  const { startDate, isRecurring, weekdays, occurrenceCount } = useWatch({
    control,
  });
  const weekdayProps = useFieldProps({ control, name: "weekdays" });
  const offsets = isRecurring
    ? getOccurrenceOffsets(startDate, occurrenceCount, weekdays)
    : [];

  return (
    <>
      <ToggleField
        control={control}
        name="isRecurring"
        label={t("recurrence.toggle")}
        description={
          offsets.length > 0
            ? t("recurrence.summary", {
                count: offsets.length,
                date: formatDate(addDays(startDate, offsets.at(-1))),
              })
            : undefined
        }
      />
      {isRecurring && (
        <>
          <WeekdayPicker label={t("recurrence.weekdays")} {...weekdayProps} />
          <SelectField
            control={control}
            name="occurrenceCount"
            label={t("recurrence.weekCount")}
            options={WEEK_COUNTS.map((count) => ({
              value: count,
              label: t("recurrence.weeks", { count }),
            }))}
          />
        </>
      )}
    </>
  );
}
