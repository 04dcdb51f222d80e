export * from "./useClaim";
export { useDeleteClaim } from "./useClaimDrafts";
export * from "./useClaimForm";
export * from "./useClaimInbox";
export {
  useClaimableAssessmentsQuery,
  useClaimsPrefetch,
  useClaimsToReviewCount,
  useDoctorClaims,
  useDoctorClaimTotalsQuery,
  useInboxTotalsQuery,
} from "./useClaims";
export * from "./useClaimTransitions";
export * from "./useExportClaimsMutation";
export * from "./useOrganisations";
export * from "./useReceipts";
