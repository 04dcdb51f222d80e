import { useTranslation } from "react-i18next";

import {
  AppText,
  AssessmentStatusBadge,
  DataTable,
  PaneFrame,
  SplitView,
} from "#components";
import { useRowSelection, useTableColumns } from "#hooks";
import { formatTimeAndPlace } from "#utils";

import { AssessmentDetail } from "../../assessments";

const PANE_WIDTH = 360;
const COLUMNS = [
  {
    key: "reference",
    renderCell: ({ reference }) => (
      <AppText variant="label">{reference}</AppText>
    ),
  },
  {
    key: "timeAndPlace",
    isSecondary: true,
    flex: 2.2,
    renderCell: (item) => formatTimeAndPlace(item),
  },
  {
    key: "amhp",
    isSecondary: true,
    flex: 1.5,
    renderCell: ({ amhpName }) => amhpName,
  },
  {
    key: "status",
    flex: 1.5,
    renderCell: (item) => <AssessmentStatusBadge assessment={item} />,
  },
];

/** Assessments beside the selected one's detail. */
export function AssessmentTable(tableProps) {
  const { t } = useTranslation("administration", { keyPrefix: "assessments" });
  const columns = useTableColumns("assessments", COLUMNS);
  const selection = useRowSelection(tableProps.query);
  const { selectedId } = selection;
  return (
    <SplitView
      detailWidth={PANE_WIDTH}
      list={
        <DataTable
          label={t("title")}
          columns={columns}
          {...selection}
          {...tableProps}
        />
      }
      detail={
        selectedId && (
          <AssessmentDetail
            key={selectedId}
            assessmentId={selectedId}
            frame={PaneFrame}
          />
        )
      }
    />
  );
}
