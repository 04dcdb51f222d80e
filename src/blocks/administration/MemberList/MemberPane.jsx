import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Card, EmptyPane, MemberProfile, QueryView } from "#components";
import { useMemberQuery } from "#hooks";
import { spacing } from "#styles";

import { MemberActions } from "../MemberActions";
import { MemberReviewButtons } from "../MemberReviewButtons";

export function MemberPane({ userId }) {
  const { t } = useTranslation("administration");
  if (!userId) {
    return <EmptyPane icon={UserRound} title={t("members.noSelection")} />;
  }
  return (
    <Card role="region" aria-label={t("member.title")} style={styles.card}>
      <SelectedMember key={userId} userId={userId} />
    </Card>
  );
}

function SelectedMember({ userId }) {
  const query = useMemberQuery(userId);
  return (
    <QueryView query={query} skeletonCount={1}>
      {(member) => (
        <>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <MemberProfile member={member} />
            <MemberActions member={member} />
          </ScrollView>
          {Boolean(member.reviewRequestedAt) && (
            <MemberReviewButtons member={member} />
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "space-between", gap: spacing.lg },
});
