import { apiClient } from "../client";
import { fetchAllPages } from "../fetchAllPages";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @returns {Promise<(Schemas["DirectoryOrganisation"] | Schemas["PublicOrganisation"])[]>} */
export const listOrganisations = (params) =>
  fetchAllPages("/organisations", params);

/** @returns {Promise<Schemas["OrganisationSettings"]>} */
export const getOrganisation = (orgId) =>
  apiClient.get(`/organisations/${orgId}`);

/**
 * @param {Schemas["OrganisationUpdate"]} body
 * @returns {Promise<Schemas["OrganisationSettings"]>}
 */
export const updateOrganisation = (orgId, body) =>
  apiClient.patch(`/organisations/${orgId}`, body);

export const deleteFutureRates = (orgId, effectiveFrom) =>
  apiClient.delete(`/organisations/${orgId}/rates/${effectiveFrom}`);
