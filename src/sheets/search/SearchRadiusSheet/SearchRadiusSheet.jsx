import { useTranslation } from "react-i18next";

import { Button, ChipGroup, Sheet, TextField } from "#components";
import { useValidatedForm } from "#hooks";
import { searchRadiusSchema } from "#utils";

const PRESET_RADII_MILES = [2, 5, 10, 20, 30, 50];

export function SearchRadiusSheet({ criteria, onApply, onClose }) {
  const { t } = useTranslation("search");
  const form = useValidatedForm({
    schema: searchRadiusSchema,
    defaultValues: { radiusMiles: String(criteria.radiusMiles) },
    onSubmit: onApply,
  });

  return (
    <Sheet
      title={t("radius.title")}
      description={t("radius.description")}
      onClose={onClose}
      footer={<Button label={t("showDoctors")} onPress={form.submit} />}
    >
      <ChipGroup
        label={t("radius.presets")}
        options={PRESET_RADII_MILES.map((count) => ({
          value: count,
          label: t("miles", { count }),
        }))}
        value={criteria.radiusMiles}
        onChange={(radiusMiles) => onApply({ radiusMiles })}
      />
      <TextField
        control={form.control}
        name="radiusMiles"
        label={t("radius.custom")}
        suffix={t("milesUnit")}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
