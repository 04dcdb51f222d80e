import CloudCheck from "lucide-react-native/icons/cloud-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { OutboxItemCard } from "#blocks";
import { AppText, Button, EmptyState, Screen } from "#components";
import {
  useIsOffline,
  useNow,
  useOutboxItems,
  useReplayOutboxMutation,
} from "#hooks";

/** Lists the writes that have not reached the server. */
export function OutboxScreen() {
  const { t } = useTranslation("shell");
  const now = useNow();
  const isOffline = useIsOffline();
  const items = useOutboxItems();
  const replayOutbox = useReplayOutboxMutation();
  const canSync =
    !isOffline && items.some(({ status }) => status === "pending");

  return (
    <Screen
      title={t("outbox.title")}
      footer={
        canSync && (
          <Button
            icon={RefreshCw}
            label={t("outbox.syncNow")}
            isLoading={replayOutbox.isPending}
            onPress={() => replayOutbox.mutate()}
          />
        )
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          tone="success"
          title={t("outbox.emptyTitle")}
          description={t("outbox.emptyDescription")}
        />
      ) : (
        <AppText variant="secondary" color="textMuted">
          {t("outbox.explanation")}
        </AppText>
      )}
      {items.map((item) => (
        <OutboxItemCard key={item.id} item={item} now={now} />
      ))}
    </Screen>
  );
}
