import { StyleSheet, View } from "react-native";

import { spacing, useColors } from "#styles";
import { describeAuditEntry, formatDay, formatTime, joinDetails } from "#utils";

import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";
import { SectionHeader } from "../../texts/SectionHeader";
import { AuditCategoryIcon } from "../AuditCategoryIcon";

/** An audit entry, joined by a line to the next one of the same day. */
export function AuditTimelineItem({
  entry,
  isActorShown = true,
  isSubjectShown = true,
  isFirstOfDay,
  isLastOfDay,
}) {
  const colors = useColors();
  const { category, action, actor, subject } = describeAuditEntry(entry);
  return (
    <Column gap="sm">
      {isFirstOfDay && <SectionHeader title={formatDay(entry.at)} />}
      <Row accessible gap="md" align="stretch">
        <Column gap="none" align="center">
          <AuditCategoryIcon category={category} size={40} />
          {!isLastOfDay && (
            <View style={[styles.line, { backgroundColor: colors.border }]} />
          )}
        </Column>
        <Column gap="none" isFlexible style={styles.text}>
          <AppText weight="medium">{action}</AppText>
          <AppText variant="secondary" color="textMuted">
            {joinDetails(
              formatTime(entry.at),
              isActorShown && actor,
              isSubjectShown && subject
            )}
          </AppText>
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2 },
  text: { paddingBottom: spacing.lg },
});
