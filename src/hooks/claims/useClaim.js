import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import uuid from "react-native-uuid";

import { getPageItems } from "#utils";

import { useOutboxItems, useOutboxOverlay } from "../shell";
import {
  getClaimQueryOptions,
  useClaimableAssessmentsQuery,
  useClaimsQuery,
  useDoctorClaims,
} from "./useClaims";

function applyQueuedReceipts(attachments, outboxItems) {
  const receiptById = new Map(attachments.map((item) => [item.id, item]));
  for (const { id, status, request, removedReceiptId } of outboxItems) {
    receiptById.delete(removedReceiptId);
    if (request.file && !receiptById.has(request.file.id)) {
      const receipt = { ...request.file, outboxItemId: id, syncStatus: status };
      receiptById.set(receipt.id, receipt);
    }
  }
  return [...receiptById.values()];
}

/** The query of one claim, whose `data` includes unsynced changes. */
export function useClaim(claimId, { isEnabled = true } = {}) {
  const outboxItems = useOutboxItems({ recordId: claimId });
  const query = useQuery({
    ...getClaimQueryOptions(claimId),
    enabled:
      isEnabled && outboxItems.every(({ operation }) => operation !== "create"),
  });
  const claim = useOutboxOverlay("claim", query.data && [query.data]).find(
    ({ id }) => id === claimId
  );
  const data = claim && {
    history: [],
    ...claim,
    attachments: applyQueuedReceipts(claim.attachments ?? [], outboxItems),
  };
  return { ...query, data };
}

/**
 * A query whose `data` is the doctor's claim for an assessment; or else the
 * claimable assessment, with the `id` for its claim; or else null.
 */
export function useClaimForAssessment(assessmentId) {
  const isMatch = (item) => item.assessmentId === assessmentId;
  const [newClaimId] = useState(() => uuid.v4());
  const claimableQuery = useClaimableAssessmentsQuery();
  const lookupQuery = useClaimsQuery({ assessmentId }, { gcTime: 0 });
  const listedClaim = [
    ...useDoctorClaims().claims,
    ...getPageItems(lookupQuery.data),
  ].find(isMatch);
  const id = listedClaim?.id ?? newClaimId;
  const claimQuery = useClaim(id, { isEnabled: Boolean(listedClaim) });

  // The first save removes the assessment from the claimable list.
  const [assessment, setAssessment] = useState();
  const claimableAssessment = claimableQuery.data?.find(isMatch);
  if (claimableAssessment && !assessment) setAssessment(claimableAssessment);

  if (assessment) {
    return { data: { id, ...assessment, ...listedClaim, ...claimQuery.data } };
  }
  if (listedClaim) return claimQuery;
  const unsettledQuery = [claimableQuery, lookupQuery].find(
    (query) => !query.isSuccess || query.isFetching
  );
  return unsettledQuery
    ? { ...unsettledQuery, data: undefined }
    : { data: null };
}
