import { ScrollView, StyleSheet, View } from "react-native";

import {
  AppText,
  Card,
  ClaimBadges,
  Column,
  PagedList,
  Row,
  Touchable,
} from "#components";
import { useRefetchClaims } from "#hooks";
import { spacing } from "#styles";
import {
  formatClaimAge,
  formatClaimTitle,
  formatDoctorName,
  formatPence,
  isWorkQueue,
} from "#utils";

import { InboxBulkActions } from "../InboxBulkActions";
import { InboxSearch } from "../InboxSearch";
import { InboxTotals } from "../InboxTotals";
import { ClaimCheckbox } from "./ClaimCheckbox";
import { EmptyInbox } from "./EmptyInbox";
import { QueueTabs } from "./QueueTabs";

/** A payer's inbox on a phone. `inbox` is a result of useClaimInbox. */
export function InboxList({ inbox, onOpenClaim }) {
  const refetch = useRefetchClaims();

  const header = (
    <>
      <InboxTotals />
      <InboxSearch inbox={inbox} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        <View style={styles.tabs}>
          <QueueTabs inbox={inbox} isStretched />
        </View>
      </ScrollView>
    </>
  );

  const renderClaim = (claim) => (
    <Card style={styles.card}>
      {isWorkQueue(inbox.queue) && (
        <ClaimCheckbox claim={claim} selection={inbox.selection} />
      )}
      <Touchable onPress={() => onOpenClaim(claim)} style={styles.summary}>
        <ClaimSummary claim={claim} />
      </Touchable>
    </Card>
  );

  return (
    <Column gap="none" isFlexible>
      <PagedList
        query={{ ...inbox.query, refetch }}
        header={header}
        renderItem={renderClaim}
        empty={<EmptyInbox inbox={inbox} />}
      />
      <InboxBulkActions inbox={inbox} style={styles.bulkActions} />
    </Column>
  );
}

function ClaimSummary({ claim }) {
  return (
    <>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <AppText variant="subheading">
            {formatDoctorName(claim.doctorName)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatClaimTitle(claim)}
          </AppText>
        </Column>
        <Column gap="none" align="flex-end">
          <AppText variant="subheading" isTabular>
            {formatPence(claim.totalPence)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatClaimAge(claim)}
          </AppText>
        </Column>
      </Row>
      <ClaimBadges claim={claim} />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1 },
  card: { flexDirection: "row", alignItems: "center", paddingVertical: 0 },
  summary: { flex: 1, gap: spacing.sm, paddingVertical: spacing.md },
  bulkActions: { marginVertical: spacing.sm },
});
