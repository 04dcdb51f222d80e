import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Banner,
  Button,
  Card,
  Column,
  ConfirmSheet,
  Row,
  SyncBadge,
} from "#components";
import {
  useDiscardOutboxItemMutation,
  useDisclosure,
  useRetryOutboxItemMutation,
} from "#hooks";
import { formatAge, getErrorMessage } from "#utils";

function FailedItemActions({ item: { id, operation, editRoute } }) {
  const { t } = useTranslation("shell");
  const navigation = useNavigation();
  const discardSheet = useDisclosure();
  const discardItem = useDiscardOutboxItemMutation();
  const retryItem = useRetryOutboxItemMutation();

  const openEditor = () =>
    navigation.navigate(editRoute.name, {
      ...editRoute.params,
      outboxItemId: id,
    });

  return (
    <Row canWrap>
      {editRoute && (
        <Button
          variant="tonal"
          isCompact
          label={t("actions.edit")}
          onPress={openEditor}
        />
      )}
      <Button
        variant="secondary"
        isCompact
        label={t("actions.tryAgain")}
        onPress={() => retryItem.mutate(id)}
      />
      <Button
        variant="dangerOutline"
        isCompact
        label={t("outbox.discard")}
        onPress={discardSheet.open}
      />
      <ConfirmSheet
        title={t("outbox.discardTitle")}
        description={t(
          operation === "create"
            ? "outbox.discardCreateDescription"
            : "outbox.discardDescription"
        )}
        confirmLabel={t("outbox.discardConfirm")}
        isDestructive
        onConfirm={() => discardItem.mutateAsync(id)}
        {...discardSheet.sheetProps}
      />
    </Row>
  );
}

/** A queued write. A failed one shows the server's reason and its remedies. */
export function OutboxItemCard({ item, now }) {
  const { t } = useTranslation("shell");
  return (
    <Card>
      <Row justify="space-between" canWrap>
        <SyncBadge status={item.status} />
        <AppText variant="secondary" color="textMuted">
          {t("outbox.savedAt", { age: formatAge(item.createdAt, now) })}
        </AppText>
      </Row>
      <Column gap="none">
        <AppText variant="subheading" headingLevel={2}>
          {item.title}
        </AppText>
        {Boolean(item.subtitle) && (
          <AppText variant="secondary" color="textMuted">
            {item.subtitle}
          </AppText>
        )}
      </Column>
      {item.status === "failed" && (
        <>
          <Banner tone="danger" message={getErrorMessage(item.error)} />
          <FailedItemActions item={item} />
        </>
      )}
    </Card>
  );
}
