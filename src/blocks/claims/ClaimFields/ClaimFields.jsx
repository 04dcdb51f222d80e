import { useTranslation } from "react-i18next";

import {
  Card,
  ChipGroupField,
  MoneyField,
  Row,
  SelectField,
  TextField,
} from "#components";
import { formatPence, joinDetails } from "#utils";

/** The payer, fee, miles and expenses of `editor`, a result of useClaimForm. */
export function ClaimFields({ editor, payers, isNew, onSubmit }) {
  const { t } = useTranslation("claims");
  const { control } = editor.form;
  const feeOptions = Object.entries(editor.rates?.feeRates ?? {}).map(
    ([value, pence]) => ({
      value,
      label: joinDetails(value, formatPence(pence)),
    })
  );

  return (
    <>
      <Card gap="lg">
        <Row gap="md" align="flex-start">
          <TextField
            isFlexible
            control={control}
            name="miles"
            label={t("editor.miles")}
            hint={
              editor.rates
                ? t("rates.perMile", { rate: editor.rates.mileageRatePence })
                : t("editor.milesHint")
            }
            placeholder="0"
            inputMode="decimal"
            autoFocus={isNew}
            onSubmitEditing={onSubmit}
          />
          <MoneyField
            isFlexible
            control={control}
            name="expensesPence"
            label={t("amounts.expenses")}
            hint={t("editor.expensesHint")}
            placeholder="0.00"
            onSubmitEditing={onSubmit}
          />
        </Row>
        {editor.hasExpenses && (
          <TextField
            isOptional
            control={control}
            name="expensesDescription"
            label={t("editor.expensesDescription")}
            enterKeyHint="done"
          />
        )}
      </Card>
      <Card gap="lg">
        <SelectField
          control={control}
          name="payingOrgId"
          label={t("fields.payingOrganisation")}
          options={payers.map(({ id, name, odsCode }) => ({
            value: id,
            label: name,
            description: t("settings.odsCode", { odsCode }),
          }))}
          onChange={editor.handlePayerChange}
        />
        {editor.hasPayer && (
          <ChipGroupField
            control={control}
            name="feeType"
            label={t("editor.feeType")}
            hint={feeOptions.length === 0 && t("errors.payer_without_rates")}
            options={feeOptions}
          />
        )}
      </Card>
    </>
  );
}
