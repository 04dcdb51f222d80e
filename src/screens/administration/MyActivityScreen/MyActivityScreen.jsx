import { useTranslation } from "react-i18next";

import { AuditTimeline } from "#blocks";
import { Screen } from "#components";
import { useAuditEntriesQuery } from "#hooks";

export function MyActivityScreen() {
  const { t } = useTranslation("administration", { keyPrefix: "myActivity" });
  const query = useAuditEntriesQuery({ scope: "own" });
  return (
    <Screen title={t("title")} subtitle={t("subtitle")} isScrollable={false}>
      <AuditTimeline query={query} isActorShown={false} />
    </Screen>
  );
}
