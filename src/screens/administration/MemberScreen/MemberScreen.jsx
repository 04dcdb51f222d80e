import { useTranslation } from "react-i18next";

import { MemberActions, MemberReviewButtons } from "#blocks";
import { Card, MemberProfile, QueryView, Screen } from "#components";
import { useMemberQuery } from "#hooks";

export function MemberScreen({ navigation, route }) {
  const { t } = useTranslation("administration");
  const query = useMemberQuery(route.params.userId);
  return (
    <Screen
      title={t("member.title")}
      onRefresh={query.refetch}
      footer={
        query.data?.reviewRequestedAt && (
          <MemberReviewButtons member={query.data} />
        )
      }
    >
      <QueryView query={query}>
        {(member) => (
          <>
            <Card>
              <MemberProfile member={member} />
            </Card>
            <MemberActions
              member={member}
              onRemoved={() => navigation.navigate("Members")}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
