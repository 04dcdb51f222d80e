import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */
/** @typedef {{ scheduledAt?: string, assessmentId?: string }} SearchContext */

/**
 * @param {Schemas["DoctorSearchCriteria"]} criteria
 * @param {string | null} cursor
 * @returns {Promise<Schemas["DoctorMatchPage"]>}
 */
export const searchDoctors = (criteria, cursor) =>
  apiClient.post("/doctors/search", criteria, {
    params: { cursor },
    isReadOnly: true,
  });

/**
 * @param {Schemas["DoctorSearchCriteria"]} criteria
 * @returns {Promise<Schemas["SearchSuggestions"]>}
 */
export const suggestSearchAlternatives = (criteria) =>
  apiClient.post("/doctors/search/suggestions", criteria, { isReadOnly: true });

/**
 * @param {SearchContext & { name: string, cursor?: string }} params
 * @returns {Promise<Schemas["Page_DoctorListing_"]>}
 */
export const listDoctorsByName = (params) =>
  apiClient.get("/doctors", { params });

/**
 * @param {string} doctorId
 * @param {SearchContext} params
 * @returns {Promise<Schemas["DoctorDetail"]>}
 */
export const getDoctor = (doctorId, params) =>
  apiClient.get(`/doctors/${doctorId}`, { params });
