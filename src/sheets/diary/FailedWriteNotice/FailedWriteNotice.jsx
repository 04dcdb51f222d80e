import { useTranslation } from "react-i18next";

import { Button, ErrorBanner, Row } from "#components";
import { useDiscardOutboxItemMutation } from "#hooks";

/** Says why the server refused the outbox `item`, and offers to discard it. */
export function FailedWriteNotice({ item, onDiscarded }) {
  const { t } = useTranslation("diary");
  const mutation = useDiscardOutboxItemMutation();

  return (
    <ErrorBanner error={item.error}>
      <Row>
        <Button
          isCompact
          variant="dangerOutline"
          label={t("failure.discard")}
          onPress={() => mutation.mutateAsync(item.id).then(onDiscarded)}
        />
      </Row>
    </ErrorBanner>
  );
}
