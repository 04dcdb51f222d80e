import { useNavigation } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import UserCheck from "lucide-react-native/icons/user-check";
import { useTranslation } from "react-i18next";

import { Card, EmptyState, MemberIdentity, PagedList } from "#components";
import { useMembersQuery } from "#hooks";
import { useIsWideLayout } from "#styles";
import { formatAge } from "#utils";

import { MemberTable } from "./MemberTable";

/** The members of `group`, or those of any group who match `search`. */
export function MemberList({ group, search, toolbar }) {
  const { t } = useTranslation("administration", { keyPrefix: "members" });
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const query = useMembersQuery(search ? { search } : { group });
  const listName = search ? "search" : group;
  const empty = (
    <EmptyState
      icon={search ? SearchX : UserCheck}
      title={t(`empty.${listName}.title`)}
      description={t(`empty.${listName}.description`)}
    />
  );

  if (isWideLayout) {
    return (
      <MemberTable
        query={query}
        isPendingList={listName === "pending"}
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
      renderItem={(member) => (
        <Card
          onPress={() => navigation.navigate("Member", { userId: member.id })}
        >
          <MemberIdentity
            member={member}
            detail={
              member.reviewRequestedAt &&
              t("requested", { age: formatAge(member.reviewRequestedAt) })
            }
          />
        </Card>
      )}
    />
  );
}
