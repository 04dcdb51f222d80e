import { useTranslation } from "react-i18next";

import { ListCard, ListRow, SectionHeader } from "#components";

export function StepLinks({ steps, onOpenStep }) {
  const { t } = useTranslation("forms");
  return (
    <>
      <SectionHeader title={t("steps.change")} />
      <ListCard>
        {steps.map(({ title }, index) => (
          <ListRow
            key={title}
            title={title}
            onPress={() => onOpenStep(index)}
          />
        ))}
      </ListCard>
    </>
  );
}
