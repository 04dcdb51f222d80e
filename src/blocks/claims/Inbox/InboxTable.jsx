import { useTranslation } from "react-i18next";

import { AppText, ClaimBadges, DataTable } from "#components";
import {
  formatClaimAge,
  formatClaimTitle,
  formatDate,
  formatDoctorName,
  formatPence,
  isWorkQueue,
} from "#utils";

import { InboxBulkActions } from "../InboxBulkActions";
import { ClaimCheckbox } from "./ClaimCheckbox";
import { EmptyInbox } from "./EmptyInbox";
import { QueueTabs } from "./QueueTabs";
import { SortButton } from "./SortButton";

/** A payer's inbox in the wide layout. `inbox` is a result of useClaimInbox. */
export function InboxTable({ inbox, openClaimId, onOpenClaim }) {
  const { t } = useTranslation("claims");
  const isSelectable = isWorkQueue(inbox.queue);
  const createSortableColumn = (sort, name) => ({
    key: sort,
    title: (
      <SortButton
        inbox={inbox}
        sort={sort}
        title={t(`inbox.columns.${name}`)}
      />
    ),
  });

  const columns = [
    isSelectable && {
      key: "selection",
      width: 24,
      renderCell: (claim) => (
        <ClaimCheckbox claim={claim} selection={inbox.selection} />
      ),
    },
    {
      ...createSortableColumn("doctorName", "doctor"),
      flex: 3,
      renderCell: (claim) => (
        <AppText variant="label" numberOfLines={2}>
          {formatDoctorName(claim.doctorName)}
        </AppText>
      ),
    },
    {
      ...createSortableColumn("assessedAt", "assessment"),
      width: 136,
      renderCell: formatClaimTitle,
    },
    {
      ...createSortableColumn("totalPence", "total"),
      width: 80,
      align: "right",
      renderCell: (claim) => (
        <AppText variant="label" isTabular>
          {formatPence(claim.totalPence)}
        </AppText>
      ),
    },
    {
      key: "status",
      title: t("inbox.columns.status"),
      flex: 4,
      renderCell: (claim) => <ClaimBadges claim={claim} />,
    },
    {
      ...createSortableColumn(
        "submittedAt",
        isSelectable ? "waiting" : "submitted"
      ),
      width: isSelectable ? 68 : 88,
      renderCell: (claim) => (
        <AppText variant="secondary" color="textMuted">
          {isSelectable ? formatClaimAge(claim) : formatDate(claim.submittedAt)}
        </AppText>
      ),
    },
  ];

  return (
    <DataTable
      label={t("title")}
      columns={columns.filter(Boolean)}
      query={inbox.query}
      selectedId={openClaimId}
      onRowPress={onOpenClaim}
      empty={<EmptyInbox inbox={inbox} />}
      toolbar={
        <>
          <QueueTabs inbox={inbox} />
          <InboxBulkActions inbox={inbox} />
        </>
      }
    />
  );
}
