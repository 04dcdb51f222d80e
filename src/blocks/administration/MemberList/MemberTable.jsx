import { useTranslation } from "react-i18next";

import { AppText, DataTable, MemberBadges, SplitView } from "#components";
import { useRowSelection, useTableColumns } from "#hooks";
import { formatAge, formatUserName } from "#utils";

import { MemberPane } from "./MemberPane";

const PANE_WIDTH = 360;

function renderNameCell(member) {
  return (
    <>
      <AppText variant="label" numberOfLines={2}>
        {formatUserName(member)}
      </AppText>
      {Boolean(member.email) && (
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {member.email}
        </AppText>
      )}
    </>
  );
}

/** Members beside the selected one's detail. After a review, the next one opens. */
export function MemberTable({ query, isPendingList, toolbar, empty }) {
  const { t } = useTranslation("administration");
  const selection = useRowSelection(query);
  const columns = useTableColumns("members", [
    { key: "name", flex: 3, renderCell: renderNameCell },
    {
      key: "role",
      isSecondary: true,
      width: 56,
      renderCell: ({ role }) => t(`roles.${role}`),
    },
    {
      key: "status",
      flex: 3,
      renderCell: (member) => <MemberBadges member={member} />,
    },
    isPendingList
      ? {
          key: "requested",
          isSecondary: true,
          flex: 1.2,
          renderCell: (member) => formatAge(member.reviewRequestedAt),
        }
      : {
          key: "gmcNumber",
          isSecondary: true,
          flex: 1.2,
          renderCell: (member) => member.gmcNumber,
        },
  ]);

  return (
    <SplitView
      detailWidth={PANE_WIDTH}
      list={
        <DataTable
          label={t("members.title")}
          columns={columns}
          query={query}
          toolbar={toolbar}
          empty={empty}
          {...selection}
        />
      }
      detail={<MemberPane userId={selection.selectedId} />}
    />
  );
}
