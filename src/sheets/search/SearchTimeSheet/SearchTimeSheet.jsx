import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  Chip,
  ClockChangeNotice,
  DateField,
  Row,
  Sheet,
  TimeField,
} from "#components";
import { useNow, useValidatedForm } from "#hooks";
import {
  HOUR_MS,
  MINUTE_MS,
  parseInstant,
  searchTimeSchema,
  splitInstant,
} from "#utils";

const PRESET_HOUR_COUNTS = [1, 2, 4];
const PRESET_STEP_MS = 5 * MINUTE_MS;
const PAST_TOLERANCE_MS = 15 * MINUTE_MS;

export function SearchTimeSheet({ criteria, onApply, onClose }) {
  const { t } = useTranslation("search");
  const now = useNow();
  const form = useValidatedForm({
    schema: searchTimeSchema,
    defaultValues: splitInstant(criteria.scheduledAt ?? now),
    onSubmit: applyFields,
  });
  const { isDirty } = form.formState;
  const { date, time } = useWatch({ control: form.control });
  const enteredInstant = parseInstant(date, time);
  const isPast = Date.parse(enteredInstant) < now - PAST_TOLERANCE_MS;

  function applyFields() {
    onApply({ scheduledAt: isDirty ? enteredInstant : criteria.scheduledAt });
  }

  function applyPreset(hourCount) {
    const stepCount = Math.round((now + hourCount * HOUR_MS) / PRESET_STEP_MS);
    onApply({
      scheduledAt: new Date(stepCount * PRESET_STEP_MS).toISOString(),
    });
  }

  return (
    <Sheet
      title={t("when.title")}
      onClose={onClose}
      footer={<Button label={t("showDoctors")} onPress={form.submit} />}
    >
      <Row canWrap>
        <Chip
          label={t("when.now")}
          isSelected={!criteria.scheduledAt && !isDirty}
          onPress={() => onApply({ scheduledAt: null })}
        />
        {PRESET_HOUR_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t("when.inHours", { count })}
            onPress={() => applyPreset(count)}
          />
        ))}
      </Row>
      <DateField control={form.control} name="date" label={t("when.date")} />
      <TimeField control={form.control} name="time" label={t("when.time")} />
      <ClockChangeNotice control={form.control} />
      {isPast && (
        <Banner role="status" tone="warning" message={t("when.pastTime")} />
      )}
    </Sheet>
  );
}
