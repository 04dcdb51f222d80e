import { useTranslation } from "react-i18next";

import { DeviceList } from "#blocks";
import { Screen } from "#components";

export function DevicesScreen() {
  const { t } = useTranslation("accounts");

  return (
    <Screen title={t("devices.title")} isScrollable={false}>
      <DeviceList />
    </Screen>
  );
}
