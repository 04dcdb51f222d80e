import ChartColumn from "lucide-react-native/icons/chart-column";
import Table from "lucide-react-native/icons/table";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../buttons/IconButton";
import { Card } from "../../cards/Card";
import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { AppText } from "../../texts/AppText";

/**
 * A chart, in `children`, that can be replaced by a table of its figures. Screen
 * readers get only the table.
 *
 * @param {object} props
 * @param {string[]} props.columnTitles
 * @param {(string | number)[][]} props.rows The first cell identifies its row.
 */
export function ChartCard({ title, columnTitles, rows, children }) {
  const { t } = useTranslation("administration", { keyPrefix: "reports" });
  const [isTableShown, setIsTableShown] = useState(false);
  return (
    <Card gap="sm" style={styles.card}>
      <Row>
        <AppText variant="subheading" headingLevel={3} style={styles.flexible}>
          {title}
        </AppText>
        <IconButton
          isPlain
          color="textMuted"
          icon={isTableShown ? ChartColumn : Table}
          label={t(isTableShown ? "showChart" : "showFigures", { title })}
          onPress={() => setIsTableShown(!isTableShown)}
        />
      </Row>
      {isTableShown ? (
        <Column role="table" aria-label={title} gap="sm">
          <FigureRow
            cells={columnTitles}
            role="columnheader"
            variant="badge"
            color="textMuted"
          />
          {rows.map((cells) => (
            <FigureRow
              key={cells[0]}
              cells={cells}
              role="cell"
              variant="secondary"
            />
          ))}
        </Column>
      ) : (
        // On the website, `inert` keeps the library's bars out of the tab order.
        <View aria-hidden inert>
          {children}
        </View>
      )}
    </Card>
  );
}

function FigureRow({ cells, ...textProps }) {
  return (
    <Row role="row" align="flex-end">
      {cells.map((cell, index) => (
        <AppText
          key={index}
          align={index === 0 ? "left" : "right"}
          isTabular={index > 0}
          style={styles.flexible}
          {...textProps}
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 340, minWidth: 0 },
  flexible: { flex: 1 },
});
