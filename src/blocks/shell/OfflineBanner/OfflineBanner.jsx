import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { StatusStrip } from "#components";
import { useIsOffline, useNow, useOldestDataTime } from "#hooks";
import { formatAge } from "#utils";

function DataAgeStrip(stripProps) {
  const { t } = useTranslation("shell");
  const now = useNow();
  const updatedAt = useOldestDataTime();
  const title = updatedAt
    ? t("connection.offlineWithAge", { age: formatAge(updatedAt, now) })
    : t("connection.offline");
  return (
    <StatusStrip icon={WifiOff} tone="warning" title={title} {...stripProps} />
  );
}

/** While offline, says so and gives the age of the data on screen. */
export function OfflineBanner(stripProps) {
  return useIsOffline() ? <DataAgeStrip {...stripProps} /> : null;
}
