import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  CheckboxField,
  ClaimAmounts,
  Column,
  DetailRow,
  Divider,
  ErrorBanner,
  QueryView,
  Sheet,
  showToast,
} from "#components";
import { useClaim, useSubmitClaimMutation, useValidatedForm } from "#hooks";
import {
  claimDeclarationSchema,
  formatClaimTitle,
  playSuccessHaptic,
} from "#utils";

/** The read-only summary of a saved claim, with the declaration and Submit. */
export function SubmitClaimSheet({ claimId, onClose, onSubmitted }) {
  const { t } = useTranslation("claims");
  const query = useClaim(claimId);
  const mutation = useSubmitClaimMutation();
  const syncStatus = query.data?.syncStatus;
  const form = useValidatedForm({
    schema: claimDeclarationSchema,
    defaultValues: { isDeclarationAccepted: false },
    async onSubmit(values) {
      const { id, version } = query.data;
      await mutation.mutateAsync({ id, version, ...values });
      playSuccessHaptic();
      showToast(t("submit.done"));
      onSubmitted();
    },
  });

  const footer = (
    <>
      <ErrorBanner error={form.submitError} />
      {syncStatus && (
        <Banner
          tone="warning"
          icon={RefreshCw}
          message={t(`submit.unsynced.${syncStatus}`)}
        />
      )}
      <Button
        label={t("submit.confirm")}
        isDisabled={!query.data || Boolean(syncStatus)}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet
      title={t("submit.title")}
      description={t("submit.description")}
      footer={footer}
      onClose={onClose}
    >
      <QueryView query={query} skeletonCount={2}>
        {(claim) => (
          <Column>
            <DetailRow
              label={t("fields.assessment")}
              value={formatClaimTitle(claim)}
            />
            <DetailRow label={t("fields.payer")} value={claim.payingOrgName} />
            {claim.attachments.length > 0 && (
              <DetailRow
                label={t("receipts.title")}
                value={t("receipts.count", { count: claim.attachments.length })}
              />
            )}
            <Divider />
            <ClaimAmounts claim={claim} />
            {claim.expensesPence > 0 && claim.attachments.length === 0 && (
              <Banner tone="warning" message={t("submit.missingReceipt")} />
            )}
            <Divider />
            <CheckboxField
              control={form.control}
              name="isDeclarationAccepted"
              label={t("submit.declaration")}
            />
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}
