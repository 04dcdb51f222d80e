import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DateRangeFilter } from "#blocks";
import {
  Column,
  FillTimeReport,
  QueryView,
  Row,
  Screen,
  SearchReport,
  SpendReport,
} from "#components";
import { useReportsQuery } from "#hooks";
import { useIsWideLayout } from "#styles";
import { getPresetDateRange } from "#utils";

const PRESETS = [
  "last30Days",
  "last3Months",
  "last12Months",
  "financialYear",
  "previousFinancialYear",
];

export function ReportsScreen() {
  const { t } = useTranslation("administration");
  const isWideLayout = useIsWideLayout();
  const [range, setRange] = useState(() => getPresetDateRange("last12Months"));
  const query = useReportsQuery(range);
  const filter = (
    <DateRangeFilter presets={PRESETS} value={range} onChange={setRange} />
  );
  return (
    <Screen
      title={t("reports.title")}
      actions={isWideLayout && filter}
      width="wide"
      onRefresh={query.refetch}
    >
      {!isWideLayout && <Row>{filter}</Row>}
      <QueryView query={query}>
        {({ fillTimes, searches, spend }) => (
          <Column gap="xl">
            {fillTimes && <FillTimeReport report={fillTimes} />}
            {searches && <SearchReport report={searches} />}
            {spend && <SpendReport report={spend} />}
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
