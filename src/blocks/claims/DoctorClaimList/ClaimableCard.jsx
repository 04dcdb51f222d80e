import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, Card, Row } from "#components";
import { spacing } from "#styles";
import { formatClaimTitle } from "#utils";

import { ClaimHeading } from "./ClaimHeading";

export function ClaimableCard({ assessment, onStart }) {
  const { t } = useTranslation("claims");
  return (
    <Card style={styles.card}>
      <Row>
        <ClaimHeading item={assessment} />
        <Button
          isCompact
          variant="tonal"
          label={t("startClaim")}
          aria-label={t("startClaimFor", {
            title: formatClaimTitle(assessment),
          })}
          onPress={onStart}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
