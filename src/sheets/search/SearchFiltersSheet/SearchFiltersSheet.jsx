import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, ChipGroupField, Row, SelectField, Sheet } from "#components";
import { EMPTY_SEARCH_FILTERS, getChoiceOptions } from "#utils";

export function SearchFiltersSheet({ criteria, onApply, onClose }) {
  const { t } = useTranslation("search");
  const { expertise, language, gender } = criteria;
  const { control, getValues } = useForm({
    defaultValues: { expertise, language, gender },
  });
  const anyOption = { value: null, label: t("filters.any") };

  const footer = (
    <Row>
      <Button
        variant="secondary"
        label={t("filters.clear")}
        onPress={() => onApply(EMPTY_SEARCH_FILTERS)}
      />
      <Button
        isFlexible
        label={t("showDoctors")}
        onPress={() => onApply(getValues())}
      />
    </Row>
  );

  return (
    <Sheet title={t("filters.title")} onClose={onClose} footer={footer}>
      <ChipGroupField
        isMultiple
        control={control}
        name="expertise"
        label={t("filters.expertise")}
        hint={t("filters.expertiseHint")}
        options={getChoiceOptions("expertise")}
      />
      <SelectField
        control={control}
        name="language"
        label={t("filters.language")}
        options={[anyOption, ...getChoiceOptions("languages")]}
      />
      <ChipGroupField
        control={control}
        name="gender"
        label={t("filters.gender")}
        options={[anyOption, ...getChoiceOptions("genders")]}
      />
    </Sheet>
  );
}
