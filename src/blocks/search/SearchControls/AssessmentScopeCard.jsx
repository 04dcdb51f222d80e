import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, Button, Card, Column, Row } from "#components";
import { radii, spacing } from "#styles";
import { formatServiceUserLabel, formatTimeAndPlace } from "#utils";

/** Names the assessment for which requests will be sent. */
export function AssessmentScopeCard({ query, onClear }) {
  const { t } = useTranslation("search");
  const assessment = query.data;

  return (
    <Card outline="primary" style={styles.card}>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="label">
            {assessment
              ? t("scope.title", {
                  name: formatServiceUserLabel(assessment),
                })
              : t("scope.loadingTitle")}
          </AppText>
          {assessment && (
            <AppText variant="secondary" color="textMuted">
              {formatTimeAndPlace(assessment)}
            </AppText>
          )}
        </Column>
        <Button
          isCompact
          variant="text"
          label={t("scope.clear")}
          onPress={onClear}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
  },
});
