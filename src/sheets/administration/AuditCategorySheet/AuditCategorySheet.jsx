import { useTranslation } from "react-i18next";

import { Button, ChipGroup, Sheet } from "#components";
import { AUDIT_ENTITIES_BY_CATEGORY } from "#utils";

export function AuditCategorySheet({ value, onChange, onClose }) {
  const { t } = useTranslation("administration");
  return (
    <Sheet
      title={t("auditTrail.category")}
      onClose={onClose}
      footer={<Button label={t("actions.done")} onPress={onClose} />}
    >
      <ChipGroup
        label={t("auditTrail.category")}
        isLabelHidden
        isMultiple
        options={Object.keys(AUDIT_ENTITIES_BY_CATEGORY).map((category) => ({
          value: category,
          label: t(`auditTrail.categories.${category}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Sheet>
  );
}
