import ChartColumn from "lucide-react-native/icons/chart-column";
import { useTranslation } from "react-i18next";

import { useIsWideLayout } from "#styles";

import { Card } from "../../cards/Card";
import { StatCard } from "../../cards/StatCard";
import { EmptyState } from "../../feedback/EmptyState";
import { Column } from "../../layout/Column";
import { Row } from "../../layout/Row";
import { SectionHeader } from "../../texts/SectionHeader";

/**
 * @param {object} props
 * @param {object[]} props.figures The props of each headline StatCard.
 */
export function ReportSection({
  title,
  isEmpty,
  emptyTitle,
  figures,
  children,
}) {
  const { t } = useTranslation("administration");
  // On a phone, a year's spend needs the full width.
  const figureRows = useIsWideLayout()
    ? [figures]
    : [figures.slice(0, 1), figures.slice(1)];
  return (
    <Column>
      <SectionHeader title={title} />
      {isEmpty ? (
        <Card>
          <EmptyState
            icon={ChartColumn}
            title={emptyTitle}
            description={t("reports.emptyDescription")}
          />
        </Card>
      ) : (
        <>
          {figureRows.map((row) => (
            <Row key={row[0].label} gap="md" align="stretch" canWrap>
              {row.map((figure) => (
                <StatCard key={figure.label} {...figure} />
              ))}
            </Row>
          ))}
          <Row gap="md" align="stretch" canWrap>
            {children}
          </Row>
        </>
      )}
    </Column>
  );
}
