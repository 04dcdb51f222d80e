import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { StatusStrip } from "#components";
import {
  useHasRefreshFailed,
  useIsOffline,
  useNow,
  useOldestDataTime,
} from "#hooks";
import { formatAge, joinDetails } from "#utils";

function DataAgeStrip({ isOffline, ...stripProps }) {
  const { t } = useTranslation("shell");
  const now = useNow();
  const updatedAt = useOldestDataTime();
  const title = joinDetails(
    t(isOffline ? "connection.offline" : "connection.unreachable"),
    updatedAt && t("connection.dataAge", { age: formatAge(updatedAt, now) })
  );
  return (
    <StatusStrip icon={WifiOff} tone="warning" title={title} {...stripProps} />
  );
}

/** Gives the age of the data on screen while it cannot be refreshed. */
export function OfflineBanner(stripProps) {
  const isOffline = useIsOffline();
  const hasRefreshFailed = useHasRefreshFailed();
  if (!isOffline && !hasRefreshFailed) return null;
  return <DataAgeStrip isOffline={isOffline} {...stripProps} />;
}
