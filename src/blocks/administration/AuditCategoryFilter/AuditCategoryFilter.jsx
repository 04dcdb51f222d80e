import ChevronDown from "lucide-react-native/icons/chevron-down";
import ListFilter from "lucide-react-native/icons/list-filter";
import { useTranslation } from "react-i18next";

import { Chip } from "#components";
import { useDisclosure } from "#hooks";
import { AuditCategorySheet } from "#sheets";

export function AuditCategoryFilter({ value, onChange }) {
  const { t } = useTranslation("administration", { keyPrefix: "auditTrail" });
  const sheet = useDisclosure();
  const names = value.map((category) => t(`categories.${category}`));
  return (
    <>
      <Chip
        icon={ListFilter}
        trailingIcon={ChevronDown}
        label={names.join(", ") || t("allCategories")}
        isSelected={value.length > 0}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <AuditCategorySheet
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
