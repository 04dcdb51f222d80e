import { useTranslation } from "react-i18next";

import {
  DateField,
  showToast,
  TextField,
  ValidatedFormSheet,
} from "#components";
import { useUpdateOrganisationMutation, useValidatedForm } from "#hooks";
import { formatPoundsInput, ratesSchema, toDateString } from "#utils";

import { FeeFields } from "./FeeFields";

function getDefaultValues(rates, firstFeeType) {
  const fees = Object.entries(rates?.feeRates ?? {}).map(([name, pence]) => ({
    name,
    pence: formatPoundsInput(pence),
  }));
  const today = toDateString();
  return {
    fees: fees.length > 0 ? fees : [{ name: firstFeeType, pence: "" }],
    mileageRatePence: String(rates?.mileageRatePence ?? ""),
    effectiveFrom: rates?.effectiveFrom > today ? rates.effectiveFrom : today,
  };
}

/** Sets a payer's fees and mileage rate from a date, starting from `rates`. */
export function RatesSheet({ rates, onSaved, onClose }) {
  const { t } = useTranslation("claims");
  const mutation = useUpdateOrganisationMutation();
  const form = useValidatedForm({
    schema: ratesSchema,
    defaultValues: getDefaultValues(rates, t("rates.firstFeeType")),
    async onSubmit({ fees, ...values }) {
      const feeRates = Object.fromEntries(
        fees.map(({ name, pence }) => [name, pence])
      );
      await mutation.mutateAsync({ feeRates, ...values });
      await onSaved?.(values.effectiveFrom);
      showToast(t("rates.saved"));
      onClose();
    },
  });

  return (
    <ValidatedFormSheet
      form={form}
      title={t(rates ? "rates.change" : "rates.set")}
      description={t(
        rates ? "rates.changeDescription" : "rates.setDescription"
      )}
      submitLabel={t("rates.save")}
      onClose={onClose}
    >
      <FeeFields control={form.control} />
      <TextField
        control={form.control}
        name="mileageRatePence"
        label={t("rates.mileageRate")}
        suffix={t("rates.mileageUnit")}
        inputMode="numeric"
      />
      <DateField
        control={form.control}
        name="effectiveFrom"
        label={t("rates.effectiveFrom")}
      />
    </ValidatedFormSheet>
  );
}
