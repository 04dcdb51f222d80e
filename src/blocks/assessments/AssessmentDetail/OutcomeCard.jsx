import { useTranslation } from "react-i18next";

import { AppText, Button, Card, Column, DetailRow, Row } from "#components";
import { formatDayAndTime } from "#utils";

/** How a completed or cancelled assessment ended. */
export function OutcomeCard({ assessment, onEdit }) {
  const { t } = useTranslation("assessments");
  const { outcome, assessedAt, suggestedPayerName, cancellationReason } =
    assessment;

  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="secondary" color="textMuted">
            {t("fields.outcome")}
          </AppText>
          <AppText variant="heading">
            {t(outcome ? `outcomes.${outcome}` : "detail.cancelled")}
          </AppText>
        </Column>
        {onEdit && (
          <Button
            isCompact
            variant="tonal"
            label={t("actions.edit")}
            aria-label={t("correct.title")}
            onPress={onEdit}
          />
        )}
      </Row>
      {assessedAt && (
        <DetailRow
          label={t("fields.assessedAt")}
          value={formatDayAndTime(assessedAt)}
        />
      )}
      {suggestedPayerName && (
        <DetailRow
          label={t("fields.suggestedPayer")}
          value={suggestedPayerName}
        />
      )}
      {cancellationReason && (
        <DetailRow label={t("fields.reason")} value={cancellationReason} />
      )}
    </Card>
  );
}
