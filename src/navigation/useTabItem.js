import { useTranslation } from "react-i18next";

const useNoBadgeCount = () => 0;

/** Returns what the tab bar and the sidebar show for a tab's route. */
export function useTabItem({ titleKey, tab }) {
  const { t } = useTranslation("shell");
  const { icon, labelKey = titleKey, useBadgeCount = useNoBadgeCount } = tab;
  const count = useBadgeCount() ?? 0;
  const label = t(labelKey);
  const accessibleLabel = count
    ? t("navigation.labelWithCount", { label, count })
    : label;
  return { icon, label, accessibleLabel, count };
}
