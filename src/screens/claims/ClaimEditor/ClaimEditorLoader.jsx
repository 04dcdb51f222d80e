import ReceiptPoundSterling from "lucide-react-native/icons/receipt-pound-sterling";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, QueryView, Screen } from "#components";
import { usePayersWithRatesQuery } from "#hooks";
import { isClaimEditable } from "#utils";

import { ClaimScreen } from "../ClaimScreen";
import { ClaimEditor } from "./ClaimEditor";

/** Shows the editor once `query` and the payers have loaded. */
export function ClaimEditorLoader({ title, query }) {
  const { t } = useTranslation("claims");
  const payersQuery = usePayersWithRatesQuery();
  // An open editor keeps its input while its claim syncs, reloads or is submitted.
  const [openedClaim, setOpenedClaim] = useState(null);
  const claim = query.data ?? openedClaim;
  if (!openedClaim && claim && (!claim.status || isClaimEditable(claim))) {
    setOpenedClaim(claim);
  }

  if (claim && !openedClaim) {
    return <ClaimScreen route={{ params: { claimId: claim.id } }} />;
  }
  if (claim && payersQuery.data) {
    return (
      <ClaimEditor title={title} claim={claim} payers={payersQuery.data} />
    );
  }
  return (
    <Screen title={title}>
      <QueryView query={claim ? payersQuery : query}>
        {() => (
          <EmptyState
            icon={ReceiptPoundSterling}
            title={t("editor.notClaimable")}
            description={t("errors.assessment_not_claimable")}
          />
        )}
      </QueryView>
    </Screen>
  );
}
