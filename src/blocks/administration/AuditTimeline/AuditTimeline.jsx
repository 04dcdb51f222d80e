import ScrollText from "lucide-react-native/icons/scroll-text";
import { useTranslation } from "react-i18next";

import { AuditTimelineItem, EmptyState, PagedList } from "#components";
import { getPageItems, toDateString } from "#utils";

export function AuditTimeline({ query, toolbar, empty, ...itemProps }) {
  const { t } = useTranslation("administration", { keyPrefix: "auditTrail" });
  const entries = getPageItems(query.data);
  const getDate = (index) => entries[index] && toDateString(entries[index].at);
  return (
    <PagedList
      query={query}
      items={entries}
      header={toolbar}
      empty={
        empty ?? (
          <EmptyState
            icon={ScrollText}
            title={t("emptyTitle")}
            description={t("emptyDescription")}
          />
        )
      }
      ItemSeparatorComponent={null}
      renderItem={(entry, index) => (
        <AuditTimelineItem
          entry={entry}
          {...itemProps}
          isFirstOfDay={getDate(index - 1) !== getDate(index)}
          isLastOfDay={getDate(index + 1) !== getDate(index)}
        />
      )}
    />
  );
}
