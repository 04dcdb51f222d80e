import { useTranslation } from "react-i18next";

import { ListCard, ListRow, SectionHeader, showToast } from "#components";
import { useNow, useSlotsQuery } from "#hooks";
import { ExtendSeriesButton } from "#sheets";
import {
  findEndingSeries,
  formatDay,
  formatTimeSpan,
  getErrorMessage,
  MINUTE_MS,
} from "#utils";

const showError = (error) => showToast(getErrorMessage(error), "danger");

/** The weekly series that are about to end. Renders nothing if none is. */
export function EndingSeriesList() {
  const { t } = useTranslation("diary");
  const { data: slots = [] } = useSlotsQuery();
  const lastSlots = findEndingSeries(slots, useNow(MINUTE_MS));
  if (lastSlots.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("series.endingTitle")} />
      <ListCard>
        {lastSlots.map((slot) => (
          <ListRow
            key={slot.id}
            title={formatTimeSpan(slot)}
            subtitle={t("series.lastSlot", { day: formatDay(slot.start) })}
            trailing={<ExtendSeriesButton slot={slot} onError={showError} />}
          />
        ))}
      </ListCard>
    </>
  );
}
