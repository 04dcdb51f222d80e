import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useTranslation } from "react-i18next";

import { ToggleRow } from "#components";
import { useAppLockSetting } from "#hooks";

/** A row for a ListCard. Renders nothing on a device that cannot lock. */
export function AppLockSetting() {
  const { t } = useTranslation("device");
  const { isAvailable, isEnabled, setIsEnabled } = useAppLockSetting();

  if (!isAvailable && !isEnabled) return null;
  return (
    <ToggleRow
      icon={LockKeyhole}
      label={t("appLock.setting")}
      description={t("appLock.description")}
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}
