import { useTranslation } from "react-i18next";

import { AppText, Badge, Card, FormStatusBadge, Row } from "#components";
import { useHasUnsavedAnswers } from "#hooks";
import {
  formatDayAndTime,
  formatServiceUserLabel,
  formatUserName,
  joinDetails,
} from "#utils";

export function FormCard({ form, isSelected, onPress }) {
  const { t } = useTranslation("forms");
  const hasUnsavedAnswers = useHasUnsavedAnswers(form.id);
  const creator = { name: form.creatorName, role: form.creatorRole };
  return (
    <Card gap="xs" outline={isSelected && "primary"} onPress={onPress}>
      <Row justify="space-between" canWrap>
        <AppText variant="subheading">{formatServiceUserLabel(form)}</AppText>
        {hasUnsavedAnswers ? (
          <Badge tone="warning" label={t("save.unsaved")} />
        ) : (
          <FormStatusBadge form={form} />
        )}
      </Row>
      <AppText variant="secondary">
        {joinDetails(form.templateCode, form.title)}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {joinDetails(formatUserName(creator), formatDayAndTime(form.updatedAt))}
      </AppText>
    </Card>
  );
}
