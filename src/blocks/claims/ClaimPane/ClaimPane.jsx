import ReceiptPoundSterling from "lucide-react-native/icons/receipt-pound-sterling";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Card, Column, Divider, EmptyPane, QueryView } from "#components";
import { useClaim } from "#hooks";
import { spacing } from "#styles";

import { ClaimActions } from "../ClaimActions";
import { ClaimDetails } from "../ClaimDetails";

/** The claim that is open beside a list in the wide layout. */
export function ClaimPane({ claimId }) {
  const { t } = useTranslation("claims");
  if (!claimId) {
    return (
      <EmptyPane icon={ReceiptPoundSterling} title={t("detail.noneOpen")} />
    );
  }
  return (
    <Card
      role="region"
      aria-label={t("detail.title")}
      gap="none"
      style={styles.card}
    >
      <OpenClaim key={claimId} claimId={claimId} />
    </Card>
  );
}

function OpenClaim({ claimId }) {
  const query = useClaim(claimId);
  return (
    <Column gap="none" isFlexible style={!query.data && styles.section}>
      <QueryView query={query}>
        {(claim) => (
          <>
            <ScrollView tabIndex={0} style={styles.scrollView}>
              <ClaimDetails claim={claim} Section={PaneSection} />
            </ScrollView>
            <Divider />
            <Column gap="sm" style={styles.section}>
              <ClaimActions claim={claim} />
            </Column>
          </>
        )}
      </QueryView>
    </Column>
  );
}

function PaneSection({ children }) {
  return (
    <>
      <Column style={styles.section}>{children}</Column>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: "hidden" },
  // The margin hides the last section's divider behind the footer's.
  scrollView: { marginBottom: -1, outlineOffset: -4 },
  section: { padding: spacing.lg },
});
