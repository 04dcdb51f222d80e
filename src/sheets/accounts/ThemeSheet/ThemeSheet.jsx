import { useTranslation } from "react-i18next";

import { Button, OptionList, Sheet } from "#components";
import { useThemePreference } from "#hooks";

const THEME_PREFERENCES = ["system", "light", "dark", "highContrast"];

export function ThemeSheet({ isOpen, onClose }) {
  const { t } = useTranslation("accounts");
  const [preference, setPreference] = useThemePreference();

  return (
    <Sheet
      isOpen={isOpen}
      title={t("theme.title")}
      onClose={onClose}
      footer={<Button label={t("actions.done")} onPress={onClose} />}
    >
      <OptionList
        isLabelHidden
        label={t("theme.title")}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`theme.options.${value}`),
        }))}
        value={preference}
        onChange={setPreference}
      />
    </Sheet>
  );
}
