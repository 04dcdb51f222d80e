import { useTranslation } from "react-i18next";

import {
  DateField,
  DetailRow,
  TextField,
  ValidatedFormSheet,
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

  // The same component type keeps the native modal mounted.
  if (outcome.sheetProps) {
    return (
      <ValidatedFormSheet
        form={form}
        hasUnsavedChanges={false}
        {...outcome.sheetProps}
      />
    );
  }

  return (
    <ValidatedFormSheet
      form={form}
      title={t("pay.title", { count: claims.length })}
      description={t("pay.description")}
      submitLabel={t("pay.action")}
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
    </ValidatedFormSheet>
  );
}
