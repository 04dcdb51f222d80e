import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";

import {
  calculateClaimAmounts,
  checkReceiptLimits,
  claimSchema,
  findEffectiveRates,
  formatPoundsInput,
  parseMiles,
  parsePence,
} from "#utils";

import { useValidatedForm } from "../common";
import { useSaveClaimMutation, useSaveReceipts } from "./useClaimDrafts";

/** Keeps `feeType` if `rates` have it; otherwise returns their first. */
function selectFeeType(rates, feeType) {
  const feeTypes = Object.keys(rates?.feeRates ?? {});
  return feeTypes.includes(feeType) ? feeType : (feeTypes[0] ?? "");
}

function getDefaultValues(claim, findRates) {
  const payingOrgId = claim.payingOrgId ?? claim.suggestedPayerId ?? "";
  return {
    payingOrgId,
    feeType: selectFeeType(findRates(payingOrgId), claim.feeType),
    miles: claim.miles ? String(claim.miles) : "",
    expensesPence: claim.expensesPence
      ? formatPoundsInput(claim.expensesPence)
      : "",
    expensesDescription: claim.expensesDescription ?? "",
    addedFiles: [],
    removedReceiptIds: [],
  };
}

/**
 * The state of the claim editor: its form, live total and receipts.
 *
 * @param {object} claim A claim, or a claimable assessment with a new `id`.
 */
export function useClaimForm(claim, payers) {
  const saveMutation = useSaveClaimMutation(claim);
  const saveReceipts = useSaveReceipts(claim);
  const [refusals, setRefusals] = useState([]);
  const onSavedRef = useRef();
  const findPayer = (payerId) => payers.find(({ id }) => id === payerId);
  const findRates = (payerId) =>
    findEffectiveRates(findPayer(payerId)?.rateSchedules, claim.assessedAt);

  const form = useValidatedForm({
    schema: claimSchema,
    defaultValues: getDefaultValues(claim, findRates),
    async onSubmit({ addedFiles, removedReceiptIds, ...fields }) {
      const derivedFields = {
        ...calculateClaimAmounts(findRates(fields.payingOrgId), fields),
        payingOrgName: findPayer(fields.payingOrgId).name,
      };
      await saveMutation.mutateAsync({ fields, derivedFields });
      const newRefusals = await saveReceipts(addedFiles, removedReceiptIds);
      setRefusals(newRefusals);
      form.reset({
        ...form.getValues(),
        addedFiles: [],
        removedReceiptIds: [],
      });
      if (newRefusals.length === 0) onSavedRef.current();
    },
  });

  const values = useWatch({ control: form.control });
  const rates = findRates(values.payingOrgId);
  const hiddenIds = [
    ...values.removedReceiptIds,
    ...values.addedFiles.map(({ id }) => id),
  ];
  const receipts = [
    ...(claim.attachments ?? []).filter(({ id }) => !hiddenIds.includes(id)),
    ...values.addedFiles,
  ];
  const setValue = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  return {
    form,
    rates,
    receipts,
    refusals,
    hasPayer: Boolean(values.payingOrgId),
    hasExpenses: Boolean(values.expensesPence),
    totalPence: calculateClaimAmounts(rates, {
      feeType: values.feeType,
      miles: parseMiles(values.miles) ?? 0,
      expensesPence: parsePence(values.expensesPence) ?? 0,
    }).totalPence,

    handlePayerChange(payerId) {
      setValue("feeType", selectFeeType(findRates(payerId), values.feeType));
    },

    addFiles(files) {
      const result = checkReceiptLimits(files, receipts.length);
      setRefusals(result.refusals);
      setValue("addedFiles", [...values.addedFiles, ...result.acceptedFiles]);
    },

    removeReceipt(receiptId) {
      const isKept = ({ id }) => id !== receiptId;
      setValue("addedFiles", values.addedFiles.filter(isKept));
      setValue("removedReceiptIds", [...values.removedReceiptIds, receiptId]);
    },

    /** Saves the claim, then calls `onSaved` unless a receipt was refused. */
    saveClaim(onSaved) {
      onSavedRef.current = onSaved;
      return form.submit();
    },
  };
}
