import ListChecks from "lucide-react-native/icons/list-checks";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, IconButton, Row } from "#components";
import { ApproveClaimsSheet, MarkClaimsPaidSheet } from "#sheets";
import { formatPence, isWorkQueue, sumClaimTotals } from "#utils";

/** Selects the routine claims of a queue, then approves or pays the selection. */
export function InboxBulkActions({ inbox: { queue, selection }, style }) {
  const { t } = useTranslation("claims");
  // The sheet keeps its claims while the list changes behind it.
  const [sheetClaims, setSheetClaims] = useState(null);
  const [action, ActionSheet] =
    queue === "approved"
      ? ["pay", MarkClaimsPaidSheet]
      : ["approve", ApproveClaimsSheet];
  const count = selection.claims.length;

  const total = formatPence(sumClaimTotals(selection.claims));
  // One button serves both steps, so that it keeps the keyboard focus.
  const buttonProps =
    count > 0
      ? {
          label: t(`${action}.selection`, { count, total }),
          onPress: () => setSheetClaims(selection.claims),
        }
      : {
          variant: "tonal",
          icon: ListChecks,
          label: t(`${action}.selectAll`),
          onPress: selection.selectRoutineClaims,
        };

  return (
    <>
      {isWorkQueue(queue) && (count > 0 || selection.hasRoutineClaims) && (
        <Row gap="xs" style={style}>
          {count > 0 && (
            <IconButton
              isPlain
              icon={X}
              color="textMuted"
              label={t("inbox.clearSelection")}
              onPress={selection.clearSelection}
            />
          )}
          <Button isCompact style={styles.action} {...buttonProps} />
        </Row>
      )}
      {sheetClaims && (
        <ActionSheet
          claims={sheetClaims}
          onClose={() => setSheetClaims(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});
