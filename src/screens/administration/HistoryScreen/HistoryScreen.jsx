import { useTranslation } from "react-i18next";

import { AuditTimeline } from "#blocks";
import { Screen } from "#components";
import { useAuditEntriesQuery } from "#hooks";

/** The audit entries of one assessment, claim or form. */
export function HistoryScreen({ route }) {
  const { t } = useTranslation("administration", { keyPrefix: "history" });
  const { entity, entityId } = route.params;
  const query = useAuditEntriesQuery({ scope: entity, entityId });
  return (
    <Screen
      title={t("title")}
      subtitle={t("subtitle", { context: entity })}
      isScrollable={false}
    >
      <AuditTimeline query={query} isSubjectShown={false} />
    </Screen>
  );
}
