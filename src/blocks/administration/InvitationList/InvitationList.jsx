import MailPlus from "lucide-react-native/icons/mail-plus";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Button,
  Card,
  Column,
  DataTable,
  EmptyState,
  PagedList,
} from "#components";
import { useInvitationsQuery, useTableColumns } from "#hooks";
import { useIsWideLayout } from "#styles";
import { formatDayAndTime } from "#utils";

import { InvitationButtons } from "./InvitationButtons";

const COLUMNS = [
  {
    key: "email",
    flex: 2,
    renderCell: ({ email }) => <AppText variant="label">{email}</AppText>,
  },
  { key: "createdAt", renderCell: (item) => formatDayAndTime(item.createdAt) },
  { key: "expiresAt", renderCell: (item) => formatDayAndTime(item.expiresAt) },
  {
    key: "actions",
    width: 240,
    renderCell: (item) => <InvitationButtons key={item.id} invitation={item} />,
  },
];

/** The admins who were invited and have not yet accepted. */
export function InvitationList({ toolbar, onInvite }) {
  const { t } = useTranslation("administration", { keyPrefix: "invitations" });
  const isWideLayout = useIsWideLayout();
  const columns = useTableColumns("invitations", COLUMNS);
  const query = useInvitationsQuery();
  const empty = (
    <EmptyState
      icon={MailPlus}
      title={t("emptyTitle")}
      description={t("emptyDescription")}
    >
      <Button variant="tonal" label={t("invite")} onPress={onInvite} />
    </EmptyState>
  );

  if (isWideLayout) {
    return (
      <DataTable
        label={t("title")}
        columns={columns}
        query={query}
        toolbar={toolbar}
        empty={empty}
      />
    );
  }
  return (
    <PagedList
      query={query}
      header={toolbar}
      empty={empty}
      renderItem={(invitation) => (
        <Card>
          <Column gap="none">
            <AppText variant="subheading">{invitation.email}</AppText>
            <AppText variant="secondary" color="textMuted">
              {t("expiry", { time: formatDayAndTime(invitation.expiresAt) })}
            </AppText>
          </Column>
          <InvitationButtons key={invitation.id} invitation={invitation} />
        </Card>
      )}
    />
  );
}
