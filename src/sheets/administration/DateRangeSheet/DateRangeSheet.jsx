import { useTranslation } from "react-i18next";

import { Button, ChipGroup, DateField, Divider, Sheet } from "#components";
import { useValidatedForm } from "#hooks";
import { dateRangeSchema, getPresetDateRange, toDateString } from "#utils";

export function DateRangeSheet({ presets, value, onChange, onClose }) {
  const { t } = useTranslation("administration", { keyPrefix: "dateRange" });

  function selectRange(range) {
    onChange(range);
    onClose();
  }

  const form = useValidatedForm({
    schema: dateRangeSchema,
    defaultValues: { from: value.from ?? "", to: value.to ?? toDateString() },
    onSubmit: selectRange,
  });

  return (
    <Sheet
      title={t("title")}
      onClose={onClose}
      footer={<Button label={t("apply")} onPress={form.submit} />}
    >
      <ChipGroup
        label={t("title")}
        isLabelHidden
        options={presets.map((preset) => ({
          value: preset,
          label: t(`presets.${preset}`),
        }))}
        value={value.preset}
        onChange={(preset) => selectRange(getPresetDateRange(preset))}
      />
      <Divider />
      <DateField control={form.control} name="from" label={t("from")} />
      <DateField control={form.control} name="to" label={t("to")} />
    </Sheet>
  );
}
