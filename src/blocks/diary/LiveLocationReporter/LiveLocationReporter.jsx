import { useTranslation } from "react-i18next";

import { showToast } from "#components";
import { useLiveLocationUpdates } from "#hooks";

/** Starts and stops live location. Mount it once for a verified doctor. */
export function LiveLocationReporter() {
  const { t } = useTranslation("diary");
  useLiveLocationUpdates({
    onError: () => showToast(t("liveLocation.failed"), "danger"),
  });
  return null;
}
