import { StyleSheet, View } from "react-native";

import { spacing, useColors } from "#styles";
import { getPageItems } from "#utils";

import { Touchable } from "../../buttons/Touchable";
import { Card } from "../../cards/Card";
import { QueryView } from "../../feedback/QueryView";
import { Divider } from "../../layout/Divider";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";
import { PagedList } from "../PagedList";

/**
 * @typedef {object} TableColumn
 * @property {string} key
 * @property {React.ReactNode} title
 * @property {(item: object) => React.ReactNode} renderCell
 * @property {number} [width] A fixed width. Other columns share the rest by `flex`.
 * @property {number} [flex]
 * @property {"right"} [align]
 */

/**
 * A PagedList as a table in a card, for the wide layout.
 *
 * @param {object} props
 * @param {TableColumn[]} props.columns
 */
export function DataTable({
  label,
  columns,
  query,
  items = getPageItems(query.data),
  toolbar,
  empty,
  selectedId,
  onRowPress,
}) {
  const colors = useColors();
  const RowContainer = onRowPress ? Touchable : View;

  const renderRow = (item) => (
    <RowContainer
      role="row"
      onPress={onRowPress && (() => onRowPress(item))}
      style={[
        styles.row,
        {
          backgroundColor:
            item.id === selectedId ? colors.background : colors.surface,
        },
      ]}
    >
      {columns.map((column) => (
        <TableCell
          key={column.key}
          role="cell"
          column={column}
          variant="secondary"
        >
          {column.renderCell(item)}
        </TableCell>
      ))}
    </RowContainer>
  );

  return (
    <Card gap="none" style={styles.card}>
      {Boolean(toolbar) && (
        <Row justify="space-between" canWrap style={styles.padded}>
          {toolbar}
        </Row>
      )}
      {items.length === 0 ? (
        <View style={styles.padded}>
          <QueryView query={query}>{() => empty}</QueryView>
        </View>
      ) : (
        <View role="table" aria-label={label} style={styles.table}>
          <View role="row" style={[styles.row, styles.headerRow]}>
            {columns.map((column) => (
              <TableCell
                key={column.key}
                role="columnheader"
                column={column}
                variant="badge"
                color="textMuted"
              >
                {column.title}
              </TableCell>
            ))}
          </View>
          <Divider />
          <PagedList
            role="rowgroup"
            query={query}
            items={items}
            renderItem={renderRow}
            ItemSeparatorComponent={Divider}
          />
        </View>
      )}
    </Card>
  );
}

function TableCell({
  role,
  column: { width, flex = 1, align },
  children,
  ...textProps
}) {
  return (
    <View
      role={role}
      style={[
        width ? { width } : { flex },
        align === "right" && styles.rightCell,
      ]}
    >
      {typeof children === "string" ? (
        <AppText numberOfLines={2} {...textProps}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: "hidden" },
  padded: { padding: spacing.md },
  table: { flex: 1 },
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    outlineOffset: -2,
  },
  headerRow: { minHeight: 40 },
  rightCell: { alignItems: "flex-end" },
});
