import { apiClient } from "../client";
import { fetchAllPages } from "../fetchAllPages";

/** @typedef {import("../schema").components["schemas"]} Schemas */

export const CLAIM_EXPORT_URL = "/claims/export";

export const getReceiptUrl = (claimId, receiptId) =>
  `/claims/${claimId}/attachments/${receiptId}`;

/** @returns {Promise<Schemas["Page_ClaimListItem_"]>} */
export const listClaims = (params) => apiClient.get("/claims", { params });

/** @returns {Promise<Schemas["ClaimableAssessment"][]>} */
export const listClaimableAssessments = () =>
  fetchAllPages("/claims/claimable-assessments");

/** @returns {Promise<Schemas["DoctorClaimTotals"]>} */
export const getDoctorClaimTotals = () =>
  apiClient.get("/claims/doctor-totals");

/** @returns {Promise<Schemas["InboxTotals"]>} */
export const getInboxTotals = () => apiClient.get("/claims/inbox-totals");

/** @returns {Promise<Schemas["ClaimDetail"]>} */
export const getClaim = (claimId) => apiClient.get(`/claims/${claimId}`);

/** @param {Schemas["ClaimSubmission"] & {id: string}} submission */
export const submitClaim = ({ id, ...body }) =>
  apiClient.post(`/claims/${id}/submit`, body);

/** @param {Schemas["ClaimSelection"]} claim */
export const startClaimReview = ({ id, version }) =>
  apiClient.post(`/claims/${id}/start-review`, { version });

/** @param {Schemas["ClaimRejection"] & {id: string}} rejection */
export const rejectClaim = ({ id, ...body }) =>
  apiClient.post(`/claims/${id}/reject`, body);

const selectVersions = (claims) =>
  claims.map(({ id, version }) => ({ id, version }));

/** @returns {Promise<Schemas["BulkClaimResults"]>} */
export const approveClaims = (claims) =>
  apiClient.post("/claims/bulk-approve", { claims: selectVersions(claims) });

/** @returns {Promise<Schemas["BulkClaimResults"]>} */
export const markClaimsPaid = ({ claims, ...payment }) =>
  apiClient.post("/claims/bulk-mark-paid", {
    claims: selectVersions(claims),
    ...payment,
  });

/** The requests that go through the outbox. */
export const claimRequests = {
  /** @param {Schemas["ClaimCreate"]} data */
  createClaim: (data) => ({ method: "post", url: "/claims", data }),
  /** @param {Schemas["ClaimUpdate"]} data */
  updateClaim: (claimId, data) => ({
    method: "patch",
    url: `/claims/${claimId}`,
    data,
  }),
  deleteClaim: (claimId) => ({ method: "delete", url: `/claims/${claimId}` }),
  addReceipt: (claimId, file) => ({
    method: "post",
    url: `/claims/${claimId}/attachments`,
    file,
  }),
  removeReceipt: (claimId, receiptId) => ({
    method: "delete",
    url: getReceiptUrl(claimId, receiptId),
  }),
};
