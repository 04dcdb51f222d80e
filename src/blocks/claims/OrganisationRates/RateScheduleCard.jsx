import { useTranslation } from "react-i18next";

import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  ConfirmSheet,
  Divider,
  RateList,
  Row,
} from "#components";
import { useDeleteFutureRatesMutation, useDisclosure } from "#hooks";
import { RatesSheet } from "#sheets";
import { formatDate, formatLongDate } from "#utils";

/** @param {{period: "current" | "scheduled" | "earlier"}} props */
export function RateScheduleCard({ rates, period }) {
  const { t } = useTranslation("claims");
  const editSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const deleteMutation = useDeleteFutureRatesMutation();
  const date = formatLongDate(rates.effectiveFrom);
  const deleteRates = () => deleteMutation.mutateAsync(rates.effectiveFrom);

  // The server keys a schedule by its date, so a new date leaves the old one behind.
  async function handleSaved(effectiveFrom) {
    if (period === "scheduled" && effectiveFrom !== rates.effectiveFrom) {
      await deleteRates();
    }
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <AppText variant="subheading">{t("rates.from", { date })}</AppText>
          {Boolean(rates.updatedByName) && (
            <AppText variant="secondary" color="textMuted">
              {t("rates.setBy", {
                name: rates.updatedByName,
                date: formatDate(rates.updatedAt),
              })}
            </AppText>
          )}
        </Column>
        {period !== "earlier" && (
          <Badge
            label={t(`rates.${period}`)}
            tone={period === "current" ? "success" : "accent"}
          />
        )}
      </Row>
      <Divider />
      <RateList rates={rates} />
      {period === "current" && (
        <Button
          isCompact
          variant="tonal"
          label={t("rates.change")}
          onPress={editSheet.open}
        />
      )}
      {period === "scheduled" && (
        <Row>
          <Button
            isCompact
            isFlexible
            variant="dangerOutline"
            label={t("actions.delete")}
            onPress={deleteSheet.open}
          />
          <Button
            isCompact
            isFlexible
            variant="secondary"
            label={t("actions.edit")}
            onPress={editSheet.open}
          />
        </Row>
      )}
      {editSheet.isOpen && (
        <RatesSheet
          rates={rates}
          onSaved={handleSaved}
          onClose={editSheet.close}
        />
      )}
      <ConfirmSheet
        isDestructive
        title={t("rates.deleteTitle")}
        description={t("rates.deleteDescription", { date })}
        confirmLabel={t("rates.deleteConfirm")}
        onConfirm={deleteRates}
        {...deleteSheet.sheetProps}
      />
    </Card>
  );
}
