import Download from "lucide-react-native/icons/download";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  AuditCategoryFilter,
  AuditTable,
  AuditTimeline,
  DateRangeFilter,
} from "#blocks";
import {
  Button,
  EmptyState,
  Row,
  SearchableScreen,
  showToast,
} from "#components";
import {
  useAuditEntriesQuery,
  useDebouncedValue,
  useExportAuditEntriesMutation,
} from "#hooks";
import { useIsWideLayout } from "#styles";
import {
  AUDIT_ENTITIES_BY_CATEGORY,
  getErrorMessage,
  getPresetDateRange,
} from "#utils";

const PRESETS = [
  "anyTime",
  "today",
  "last7Days",
  "last30Days",
  "financialYear",
];
const EMPTY_FILTER = {
  text: "",
  categories: [],
  range: getPresetDateRange("anyTime"),
};

export function AuditTrailScreen() {
  const { t } = useTranslation("administration");
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const getFilterProps = (name) => ({
    value: filter[name],
    onChange: (value) => setFilter({ ...filter, [name]: value }),
  });
  const params = {
    search: useDebouncedValue(filter.text.trim()),
    entity: filter.categories.flatMap(
      (category) => AUDIT_ENTITIES_BY_CATEGORY[category]
    ),
    from: filter.range.from,
    to: filter.range.to,
  };
  const query = useAuditEntriesQuery({ scope: "organisation", ...params });
  const exportMutation = useExportAuditEntriesMutation({
    onError: (error) => showToast(getErrorMessage(error), "danger"),
  });
  const AuditList = useIsWideLayout() ? AuditTable : AuditTimeline;

  return (
    <SearchableScreen
      title={t("auditTrail.title")}
      search={{ label: t("auditTrail.search"), ...getFilterProps("text") }}
      action={{
        icon: Download,
        label: t("actions.export"),
        isLoading: exportMutation.isPending,
        onPress: () => exportMutation.mutate(params),
      }}
    >
      <AuditList
        query={query}
        toolbar={
          <Row canWrap>
            <DateRangeFilter presets={PRESETS} {...getFilterProps("range")} />
            <AuditCategoryFilter {...getFilterProps("categories")} />
          </Row>
        }
        empty={
          <EmptyState
            icon={ScrollText}
            title={t("auditTrail.emptyTitle")}
            description={t("auditTrail.filteredDescription")}
          >
            <Button
              variant="tonal"
              label={t("auditTrail.clearFilters")}
              onPress={() => setFilter(EMPTY_FILTER)}
            />
          </EmptyState>
        }
      />
    </SearchableScreen>
  );
}
