import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipGroupField, SelectField, ToggleField } from "#components";
import {
  addDays,
  formatDate,
  getOccurrenceOffsets,
  ISO_WEEKDAYS,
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
          <ChipGroupField
            isMultiple
            control={control}
            name="weekdays"
            label={t("recurrence.weekdays")}
            options={ISO_WEEKDAYS.map((value) => ({
              value,
              label: t(`weekdays.${value}`),
            }))}
          />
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
