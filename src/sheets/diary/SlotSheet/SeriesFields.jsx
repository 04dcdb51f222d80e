import Repeat from "lucide-react-native/icons/repeat";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Column, ErrorBanner, ListRow, useFieldProps } from "#components";
import { useSlotsQuery } from "#hooks";
import { formatDate, getSeries } from "#utils";

import { ExtendSeriesButton } from "../ExtendSeriesButton";
import { ScopeOptions } from "./ScopeOptions";

/** The end of `slot`'s series, and the part of it that an edit applies to. */
export function SeriesFields({ control, slot }) {
  const { t } = useTranslation("diary");
  const { data: slots = [] } = useSlotsQuery();
  const [error, setError] = useState(null);
  const scopeProps = useFieldProps({ control, name: "scope" });
  // Undefined for a series that ended before the loaded range.
  const lastSlot = getSeries(slots, slot).at(-1);

  return (
    <Column gap="sm">
      {lastSlot && (
        <ListRow
          icon={Repeat}
          title={t("series.repeats")}
          subtitle={t("series.until", { date: formatDate(lastSlot.start) })}
          trailing={<ExtendSeriesButton slot={lastSlot} onError={setError} />}
        />
      )}
      <ErrorBanner error={error} />
      <ScopeOptions {...scopeProps} />
    </Column>
  );
}
