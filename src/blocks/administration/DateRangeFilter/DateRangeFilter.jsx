import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useTranslation } from "react-i18next";

import { Chip } from "#components";
import { useDisclosure } from "#hooks";
import { DateRangeSheet } from "#sheets";
import { formatDate } from "#utils";

export function DateRangeFilter({ presets, value, onChange }) {
  const { t } = useTranslation("administration", { keyPrefix: "dateRange" });
  const sheet = useDisclosure();
  const range = value.preset
    ? t(`presets.${value.preset}`)
    : t("custom", { from: formatDate(value.from), to: formatDate(value.to) });
  return (
    <>
      <Chip
        icon={CalendarDays}
        trailingIcon={ChevronDown}
        label={range}
        aria-label={t("label", { range })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <DateRangeSheet
          presets={presets}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
