import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconText, Row, showToast } from "#components";
import { useCurrentUser, useStartClaimReviewMutation } from "#hooks";
import {
  ApproveClaimsSheet,
  MarkClaimsPaidSheet,
  RejectClaimSheet,
} from "#sheets";
import { useIsWideLayout } from "#styles";
import {
  getDecisionErrorMessage,
  isClaimEditable,
  isClaimUndecided,
} from "#utils";

/** What the signed-in user can do with a claim, or what happens to it next. */
export function ClaimActions({ claim }) {
  const isAdmin = useCurrentUser().role === "admin";
  return isAdmin ? (
    <AdminActions claim={claim} />
  ) : (
    <DoctorActions claim={claim} />
  );
}

function DoctorActions({ claim }) {
  const { t } = useTranslation("claims");
  const navigation = useNavigation();
  if (!isClaimEditable(claim)) return <NextStep status={claim.status} />;

  return (
    <Button
      label={t(`detail.edit.${claim.status}`)}
      onPress={() => navigation.navigate("EditClaim", { claimId: claim.id })}
    />
  );
}

function AdminActions({ claim }) {
  const { t } = useTranslation("claims");
  // Beside the inbox table, the bulk action is the primary one.
  const decisionVariant = useIsWideLayout() ? "tonal" : "primary";
  // A sheet keeps the claim as it was when it opened, and so sends that version.
  const [sheet, setSheet] = useState(null);
  const openSheet = (name) => setSheet({ name, claim });
  const closeSheet = () => setSheet(null);

  return (
    <>
      {claim.status === "submitted" && <StartReviewButton claim={claim} />}
      {isClaimUndecided(claim) && (
        <Row>
          <Button
            isFlexible
            variant="dangerOutline"
            label={t("reject.action")}
            onPress={() => openSheet("reject")}
          />
          <Button
            isFlexible
            variant={decisionVariant}
            label={t("approve.action")}
            onPress={() => openSheet("approve")}
          />
        </Row>
      )}
      {claim.status === "approved" && (
        <Button
          variant={decisionVariant}
          label={t("pay.action")}
          onPress={() => openSheet("pay")}
        />
      )}
      {["rejected", "paid"].includes(claim.status) && (
        <NextStep status={claim.status} />
      )}
      {sheet?.name === "reject" && (
        <RejectClaimSheet claim={sheet.claim} onClose={closeSheet} />
      )}
      {sheet?.name === "approve" && (
        <ApproveClaimsSheet claims={[sheet.claim]} onClose={closeSheet} />
      )}
      {sheet?.name === "pay" && (
        <MarkClaimsPaidSheet claims={[sheet.claim]} onClose={closeSheet} />
      )}
    </>
  );
}

function StartReviewButton({ claim }) {
  const { t } = useTranslation("claims");
  const mutation = useStartClaimReviewMutation();
  const showError = ({ code, params }) =>
    showToast(getDecisionErrorMessage(code, params?.latestChange), "danger");

  return (
    <Button
      isCompact
      variant="text"
      label={t("detail.startReview")}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutateAsync(claim).catch(showError)}
    />
  );
}

function NextStep({ status }) {
  const { t } = useTranslation("claims");
  return (
    <IconText icon={Lock} variant="secondary" color="textMuted">
      {t(`detail.nextStep.${status}`)}
    </IconText>
  );
}
