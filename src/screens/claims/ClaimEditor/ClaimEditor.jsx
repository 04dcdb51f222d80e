import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ClaimFields, ClaimReceiptsEditor, DeleteDraftButton } from "#blocks";
import {
  Banner,
  Button,
  DetailRow,
  DiscardGuard,
  ErrorBanner,
  Row,
  Screen,
  showToast,
} from "#components";
import { useClaimForm, useDisclosure, useOutboxItems } from "#hooks";
import { SubmitClaimSheet } from "#sheets";
import {
  formatServiceUserLabel,
  formatClaimTitle,
  formatPence,
  joinDetails,
} from "#utils";

/** Edits `claim`: a draft, a rejected claim, or a claimable assessment with an id. */
export function ClaimEditor({ title, claim, payers }) {
  const { t } = useTranslation("claims");
  const navigation = useNavigation();
  const editor = useClaimForm(claim, payers);
  const summary = useDisclosure();
  const { form } = editor;
  const failedWrite = useOutboxItems({ recordId: claim.id }).find(
    ({ status }) => status === "failed"
  );
  const [isClosing, setIsClosing] = useState(false);
  const closeEditor = () => setIsClosing(true);

  // Navigates in an effect, so that the discard guard has already unmounted.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  const reviewClaim = () => editor.saveClaim(summary.open);
  const saveDraft = () =>
    editor.saveClaim(() => {
      showToast(t("editor.saved"));
      closeEditor();
    });
  const showSubmittedClaim = () => {
    summary.close();
    navigation.dispatch(StackActions.popTo("Claim", { claimId: claim.id }));
  };

  const footer = (
    <>
      <ErrorBanner error={form.submitError ?? failedWrite?.error} />
      <DetailRow
        isTotal
        label={t("amounts.total")}
        value={formatPence(editor.totalPence)}
      />
      <Row>
        <Button
          variant="secondary"
          label={t("editor.saveDraft")}
          onPress={saveDraft}
        />
        <Button
          isFlexible
          label={t("editor.review")}
          isLoading={form.isSubmitting}
          onPress={reviewClaim}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={joinDetails(
        formatClaimTitle(claim),
        formatServiceUserLabel(claim)
      )}
      actions={
        claim.status === "draft" && (
          <DeleteDraftButton claim={claim} onDelete={closeEditor} />
        )
      }
      footer={footer}
    >
      {claim.status === "rejected" && (
        <Banner
          tone="danger"
          title={t("detail.rejectionReason")}
          message={claim.rejectionReason}
        />
      )}
      <ClaimFields
        editor={editor}
        payers={payers}
        isNew={!claim.status}
        onSubmit={reviewClaim}
      />
      <ClaimReceiptsEditor claimId={claim.id} editor={editor} />
      {!isClosing && <DiscardGuard control={form.control} />}
      {summary.isOpen && (
        <SubmitClaimSheet
          claimId={claim.id}
          onClose={summary.close}
          onSubmitted={showSubmittedClaim}
        />
      )}
    </Screen>
  );
}
