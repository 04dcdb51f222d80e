import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, AuditCategoryIcon, DataTable, Row } from "#components";
import { useTableColumns } from "#hooks";
import { describeAuditEntry, formatDayAndTime } from "#utils";

function renderActionCell(entry) {
  const { category, action } = describeAuditEntry(entry);
  return (
    <Row gap="md">
      <AuditCategoryIcon category={category} size={32} />
      <AppText variant="label" style={styles.action}>
        {action}
      </AppText>
    </Row>
  );
}

const COLUMNS = [
  { key: "action", flex: 2, renderCell: renderActionCell },
  { key: "actor", renderCell: (entry) => describeAuditEntry(entry).actor },
  { key: "subject", renderCell: (entry) => describeAuditEntry(entry).subject },
  { key: "at", width: 170, renderCell: (entry) => formatDayAndTime(entry.at) },
];

export function AuditTable(tableProps) {
  const { t } = useTranslation("administration", { keyPrefix: "auditTrail" });
  const columns = useTableColumns("auditTrail", COLUMNS);
  return <DataTable label={t("title")} columns={columns} {...tableProps} />;
}

const styles = StyleSheet.create({
  action: { flexShrink: 1 },
});
