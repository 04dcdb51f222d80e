/** The writes to a claim that go through the outbox, and so work offline. */
import { i18n } from "#locales";
import { claimRequests } from "#services";
import { formatClaimTitle, joinDetails } from "#utils";

import {
  useDiscardOutboxItemMutation,
  useOutboxItems,
  useOutboxMutation,
  useServices,
} from "../shell";
import { claimKeys } from "./useClaims";

function createClaimWrite(claim, name, fields) {
  return {
    entity: "claim",
    operation: "update",
    records: [{ id: claim.id }],
    title: i18n.t(`claims:outbox.${name}`),
    subtitle: formatClaimTitle(claim),
    queryKeys: [claimKeys.all],
    editRoute: { name: "EditClaim", params: { claimId: claim.id } },
    ...fields,
  };
}

/**
 * Creates `claim` if it has no status yet, or else updates it. The variables are
 * the request's `fields` and the `derivedFields` to show until it has synced.
 */
export function useSaveClaimMutation(claim) {
  const { id, assessmentId, assessedAt, district, status } = claim;
  const failedSave = useOutboxItems({ recordId: id }).find(
    (item) => item.status === "failed" && item.request.data
  );
  const isNew = !status || failedSave?.operation === "create";
  const identity = { id, assessmentId, assessedAt, district };

  return useOutboxMutation(({ fields, derivedFields }) =>
    createClaimWrite(claim, isNew ? "createClaim" : "updateClaim", {
      operation: isNew ? "create" : "update",
      records: [
        {
          ...identity,
          ...fields,
          ...derivedFields,
          ...(isNew && { status: "draft" }),
        },
      ],
      request: isNew
        ? claimRequests.createClaim({ id, assessmentId, ...fields })
        : claimRequests.updateClaim(id, fields),
      replacesItemId: failedSave?.id,
    })
  );
}

/** Returns a function that deletes the draft `claim`. */
export function useDeleteClaim(claim) {
  const items = useOutboxItems({ recordId: claim.id });
  const discardMutation = useDiscardOutboxItemMutation();
  const deleteMutation = useOutboxMutation(() =>
    createClaimWrite(claim, "deleteClaim", {
      operation: "delete",
      request: claimRequests.deleteClaim(claim.id),
      editRoute: undefined,
    })
  );

  return async () => {
    // A failed write would hold back the deletion.
    const failedItem = items.find(({ status }) => status === "failed");
    if (failedItem) {
      // Latest first, so that no write behind the failed one is sent.
      for (const { id } of [...items].reverse()) {
        await discardMutation.mutateAsync(id);
      }
    }
    if (failedItem?.operation !== "create") await deleteMutation.mutateAsync();
  };
}

function useAddReceiptMutation(claim) {
  const { storedFiles } = useServices();

  return useOutboxMutation(async ({ uri, pixelCount, ...descriptor }) => {
    const file = await storedFiles.saveFile(descriptor, uri);
    return createClaimWrite(claim, "addReceipt", {
      subtitle: joinDetails(formatClaimTitle(claim), file.fileName),
      request: claimRequests.addReceipt(claim.id, file),
    });
  });
}

function useRemoveReceiptMutation(claim) {
  return useOutboxMutation((receiptId) =>
    createClaimWrite(claim, "removeReceipt", {
      request: claimRequests.removeReceipt(claim.id, receiptId),
      removedReceiptId: receiptId,
    })
  );
}

/** Returns a function that resolves with `{file, error}` for each refusal. */
export function useSaveReceipts(claim) {
  const addMutation = useAddReceiptMutation(claim);
  const removeMutation = useRemoveReceiptMutation(claim);
  const discardMutation = useDiscardOutboxItemMutation();

  const removeReceipt = ({ id, outboxItemId }) =>
    outboxItemId
      ? discardMutation.mutateAsync(outboxItemId)
      : removeMutation.mutateAsync(id);

  return async (addedFiles, removedReceiptIds) => {
    const refusals = [];
    const applyToEach = (files, action) =>
      Promise.all(
        files.map((file) =>
          action(file).catch((error) => refusals.push({ file, error }))
        )
      );
    const isRemoved = ({ id }) => removedReceiptIds.includes(id);
    // Removals go first, so that a replacement stays within the count limit.
    await applyToEach(
      claim.attachments?.filter(isRemoved) ?? [],
      removeReceipt
    );
    await applyToEach(addedFiles, addMutation.mutateAsync);
    return refusals;
  };
}
