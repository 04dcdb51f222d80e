import ReceiptPoundSterling from "lucide-react-native/icons/receipt-pound-sterling";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "#components";
import { EMPTY_INBOX_FILTERS } from "#utils";

export function EmptyInbox({ inbox }) {
  const { t } = useTranslation("claims");

  if (!inbox.search && inbox.filterCount === 0) {
    return (
      <EmptyState
        icon={ReceiptPoundSterling}
        title={t("empty.title")}
        description={t(`empty.${inbox.queue}`)}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t("empty.title")}
      description={t("empty.filtered")}
    >
      {inbox.queue === "all" ? (
        <Button
          variant="tonal"
          label={t("empty.clearFilters")}
          onPress={() =>
            inbox.updateView({ search: "", filters: EMPTY_INBOX_FILTERS })
          }
        />
      ) : (
        <Button
          variant="tonal"
          label={t("empty.searchAll")}
          onPress={() => inbox.selectQueue("all")}
        />
      )}
    </EmptyState>
  );
}
