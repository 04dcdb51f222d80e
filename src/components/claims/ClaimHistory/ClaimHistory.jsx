import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing, useColors } from "#styles";
import {
  formatDayAndTime,
  formatDoctorName,
  formatPence,
  joinDetails,
} from "#utils";

import { Column, Row } from "../../layout";
import { AppText } from "../../texts";

const DOCTOR_STATUSES = ["draft", "submitted"];

/** A claim's changes of status as a timeline, latest first. */
export function ClaimHistory({ history }) {
  return (
    <View role="list">
      {[...history].reverse().map((entry, index) => (
        <HistoryEntry
          key={history.length - index}
          entry={entry}
          isLatest={index === 0}
          isEarliest={index === history.length - 1}
        />
      ))}
    </View>
  );
}

function HistoryEntry({ entry, isLatest, isEarliest }) {
  const { t } = useTranslation("claims");
  const colors = useColors();
  const { status, at, byUserName, amounts, reason } = entry;
  const name = DOCTOR_STATUSES.includes(status)
    ? formatDoctorName(byUserName)
    : byUserName;
  const markerColor = isLatest ? colors.primary : colors.inputBorder;

  return (
    <Row role="listitem" gap="md" align="stretch">
      <Column gap="xs" align="center">
        <View style={[styles.marker, { backgroundColor: markerColor }]} />
        {!isEarliest && (
          <View style={[styles.line, { backgroundColor: colors.border }]} />
        )}
      </Column>
      <Column gap="none" isFlexible style={!isEarliest && styles.spaced}>
        <AppText variant="label">{t(`history.${status}`)}</AppText>
        <AppText variant="secondary" color="textMuted">
          {joinDetails(formatDayAndTime(at), name)}
        </AppText>
        {amounts && (
          <AppText variant="secondary">
            {joinDetails(
              formatPence(amounts.totalPence),
              amounts.feeType,
              t("amounts.miles", { count: amounts.miles }),
              amounts.expensesPence > 0 &&
                t("history.expenses", {
                  amount: formatPence(amounts.expensesPence),
                })
            )}
          </AppText>
        )}
        {Boolean(reason) && (
          <AppText variant="secondary">
            {t("history.reason", { reason })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { width: 10, height: 10, marginTop: 5, borderRadius: radii.round },
  line: { flex: 1, width: 2 },
  spaced: { paddingBottom: spacing.lg },
});
