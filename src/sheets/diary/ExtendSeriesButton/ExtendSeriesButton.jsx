import { useTranslation } from "react-i18next";

import { Button, showDiaryToast } from "#components";
import { useExtendSeriesMutation } from "#hooks";
import { formatTimeSpan } from "#utils";

/** Extends the series of `slot` in one tap. */
export function ExtendSeriesButton({ slot, onError }) {
  const { t } = useTranslation("diary");
  const mutation = useExtendSeriesMutation();

  // The callbacks of mutate() would not run: the queued write can unmount this.
  async function extendSeries() {
    try {
      showDiaryToast(await mutation.mutateAsync({ slot }), "series.extended");
    } catch (error) {
      onError(error);
    }
  }

  return (
    <Button
      isCompact
      variant="tonal"
      label={t("series.extendShort")}
      aria-label={t("series.extendLabel", { times: formatTimeSpan(slot) })}
      isLoading={mutation.isPending}
      onPress={extendSeries}
    />
  );
}
