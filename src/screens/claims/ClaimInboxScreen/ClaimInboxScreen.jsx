import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import {
  ClaimPane,
  ExportClaimsButton,
  InboxList,
  InboxSearch,
  InboxTable,
  InboxTotals,
} from "#blocks";
import { Column, Screen, SplitView } from "#components";
import { useClaimInbox } from "#hooks";
import { useIsWideLayout } from "#styles";

const PANE_WIDTH = 340;
// A narrower window needs its whole width for the table.
const MIN_WINDOW_WIDTH_WITH_PANE = 1280;

export function ClaimInboxScreen({ navigation }) {
  const { t } = useTranslation("claims");
  const isWideLayout = useIsWideLayout();
  const hasPane = useWindowDimensions().width >= MIN_WINDOW_WIDTH_WITH_PANE;
  const inbox = useClaimInbox();
  const navigateToClaim = ({ id }) =>
    navigation.navigate("Claim", { claimId: id });

  const actions = (
    <>
      {isWideLayout && <InboxSearch inbox={inbox} style={styles.search} />}
      <ExportClaimsButton filterParams={inbox.filterParams} />
    </>
  );

  return (
    <Screen
      title={t("title")}
      width="wide"
      isScrollable={false}
      actions={actions}
    >
      {isWideLayout ? (
        <Column gap="lg" isFlexible>
          <InboxTotals />
          {hasPane ? (
            <TableWithPane inbox={inbox} />
          ) : (
            <InboxTable inbox={inbox} onOpenClaim={navigateToClaim} />
          )}
        </Column>
      ) : (
        <InboxList inbox={inbox} onOpenClaim={navigateToClaim} />
      )}
    </Screen>
  );
}

/** Opens each queue at its first claim, which then stays open if the list changes. */
function TableWithPane({ inbox }) {
  const { queue, claims } = inbox;
  const [opened, setOpened] = useState(null);
  const openClaim = ({ id }) => setOpened({ queue, id });
  const openClaimId = opened?.queue === queue ? opened.id : null;
  if (!openClaimId && claims.length > 0) openClaim(claims[0]);

  return (
    <SplitView
      list={
        <InboxTable
          inbox={inbox}
          openClaimId={openClaimId}
          onOpenClaim={openClaim}
        />
      }
      detail={<ClaimPane claimId={openClaimId} />}
      detailWidth={PANE_WIDTH}
    />
  );
}

const styles = StyleSheet.create({
  search: { width: 340 },
});
