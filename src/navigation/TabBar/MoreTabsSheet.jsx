import { useTranslation } from "react-i18next";

import { Column, CountBadge, ListRow, Sheet } from "#components";

import { useTabItem } from "../useTabItem";

function TabRow({ route, onPress }) {
  const { icon, label, accessibleLabel, count } = useTabItem(route);
  return (
    <ListRow
      icon={icon}
      title={label}
      aria-label={accessibleLabel}
      trailing={<CountBadge count={count} />}
      onPress={onPress}
    />
  );
}

export function MoreTabsSheet({ routes, isOpen, onSelect, onClose }) {
  const { t } = useTranslation("shell");

  function selectTab(name) {
    onClose();
    onSelect(name);
  }

  return (
    <Sheet title={t("navigation.more")} isOpen={isOpen} onClose={onClose}>
      <Column gap="none">
        {routes.map((route) => (
          <TabRow
            key={route.name}
            route={route}
            onPress={() => selectTab(route.name)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
