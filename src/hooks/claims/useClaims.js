import { useInfiniteQuery, useQueries, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import {
  getClaim,
  getDoctorClaimTotals,
  getInboxTotals,
  listClaimableAssessments,
  listClaims,
} from "#services";
import { getPageItems, isClaimEditable, pagedQueryOptions } from "#utils";

import { useOutboxOverlay } from "../shell";
import { usePayersWithRatesQuery } from "./useOrganisations";

const MAX_PREFETCHED_CLAIM_COUNT = 20;

export const claimKeys = {
  all: ["claims"],
  list: (params) => ["claims", "list", params],
  detail: (claimId) => ["claims", "detail", claimId],
  claimableAssessments: ["claims", "claimableAssessments"],
  doctorTotals: ["claims", "doctorTotals"],
  inboxTotals: ["claims", "inboxTotals"],
};

const LIVE_META = { invalidatedBy: ["claim:changed"] };
// Completion and attendance decide what a doctor can claim for.
const DOCTOR_META = {
  invalidatedBy: ["claim:changed", "assessment:changed", "booking:changed"],
  persistence: "phone",
};

export function getClaimQueryOptions(claimId) {
  return {
    queryKey: claimKeys.detail(claimId),
    queryFn: () => getClaim(claimId),
    meta: { ...LIVE_META, persistence: "phone" },
  };
}

export function useClaimsQuery(params, options) {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: claimKeys.list(params),
    queryFn: ({ pageParam }) => listClaims({ ...params, cursor: pageParam }),
    meta: LIVE_META,
    ...options,
  });
}

export function useClaimableAssessmentsQuery() {
  return useQuery({
    queryKey: claimKeys.claimableAssessments,
    queryFn: listClaimableAssessments,
    meta: DOCTOR_META,
  });
}

export function useDoctorClaimTotalsQuery() {
  return useQuery({
    queryKey: claimKeys.doctorTotals,
    queryFn: getDoctorClaimTotals,
    meta: { ...LIVE_META, persistence: "phone" },
  });
}

export function useInboxTotalsQuery() {
  return useQuery({
    queryKey: claimKeys.inboxTotals,
    queryFn: getInboxTotals,
    meta: LIVE_META,
  });
}

export function useClaimsToReviewCount() {
  return useInboxTotalsQuery().data?.toReview.claimCount ?? 0;
}

/** The doctor's loaded claims, including the changes that have not synced. */
export function useDoctorClaims() {
  const query = useClaimsQuery({}, { meta: DOCTOR_META });
  const assessments = useClaimableAssessmentsQuery().data;
  const syncedClaims = useMemo(() => getPageItems(query.data), [query.data]);
  // The outbox holds no service user data, so a new draft takes it from here.
  const claims = useOutboxOverlay("claim", syncedClaims).map((claim) => ({
    ...assessments?.find((item) => item.assessmentId === claim.assessmentId),
    ...claim,
  }));
  return { query, claims };
}

/** Keeps cached what a doctor needs to write claims after an offline start. */
export function useClaimsPrefetch() {
  const { query } = useDoctorClaims();
  useDoctorClaimTotalsQuery();
  usePayersWithRatesQuery();
  useQueries({
    queries: getPageItems(query.data)
      .filter(isClaimEditable)
      .slice(0, MAX_PREFETCHED_CLAIM_COUNT)
      .map(({ id }) => getClaimQueryOptions(id)),
  });
}
