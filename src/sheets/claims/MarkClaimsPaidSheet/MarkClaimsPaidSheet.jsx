import { useTranslation } from "react-i18next";

import {
  Button,
  DateField,
  DetailRow,
  ErrorBanner,
  Sheet,
  TextField,
} from "#components";
import { useMarkClaimsPaidMutation, useValidatedForm } from "#hooks";
import {
  claimPaymentSchema,
  formatPence,
  sumClaimTotals,
  toDateString,
} from "#utils";

import { useBulkOutcome } from "../useBulkOutcome";

/** Records the date and reference of the payment of one or more claims. */
export function MarkClaimsPaidSheet({ claims, onClose }) {
  const { t } = useTranslation("claims");
  const mutation = useMarkClaimsPaidMutation();
  const outcome = useBulkOutcome("pay", claims, onClose);
  const form = useValidatedForm({
    schema: claimPaymentSchema,
    defaultValues: { paidOn: toDateString(), paymentReference: "" },
    onSubmit: async (payment) =>
      outcome.showResults(await mutation.mutateAsync({ claims, ...payment })),
  });

  if (outcome.sheetProps) return <Sheet {...outcome.sheetProps} />;

  const footer = (
    <>
      <ErrorBanner error={form.submitError} />
      <Button
        label={t("pay.action")}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet
      title={t("pay.title", { count: claims.length })}
      description={t("pay.description")}
      hasUnsavedChanges={form.formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <DetailRow
        isTotal
        label={t("amounts.total")}
        value={formatPence(sumClaimTotals(claims))}
      />
      <DateField
        control={form.control}
        name="paidOn"
        label={t("fields.paidOn")}
        max={toDateString()}
      />
      <TextField
        control={form.control}
        name="paymentReference"
        label={t("fields.paymentReference")}
        hint={t("pay.referenceHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
