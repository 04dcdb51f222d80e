import { apiClient } from "../client";

/**
 * @typedef {import("../schema").components["schemas"]} Schemas
 * @typedef {Schemas["FormDetail"]} FormDetail
 */

/** @returns {Promise<Schemas["Page_FormTemplate_"]>} */
export const listFormTemplates = () => apiClient.get("/form-templates");

/**
 * @param {{assessmentId?: string, cursor?: string}} params
 * @returns {Promise<Schemas["Page_FormListItem_"]>}
 */
export const listForms = (params) => apiClient.get("/forms", { params });

/** @returns {Promise<FormDetail>} */
export const getForm = (formId) => apiClient.get(`/forms/${formId}`);

/**
 * @param {Schemas["FormCreateRequest"]} body
 * @returns {Promise<FormDetail>}
 */
export const createForm = (body) => apiClient.post("/forms", body);

/**
 * @param {string} formId
 * @param {Schemas["FormUpdateRequest"]} body
 * @returns {Promise<FormDetail>}
 */
export const updateForm = (formId, body) =>
  apiClient.patch(`/forms/${formId}`, body);

/** @returns {Promise<FormDetail>} */
export const shareForm = (formId) => apiClient.post(`/forms/${formId}/share`);

/** @returns {Promise<FormDetail>} */
export const voidForm = (formId) => apiClient.post(`/forms/${formId}/void`);

/** @returns {Promise<FormDetail>} */
export const createCorrectedCopy = (formId) =>
  apiClient.post(`/forms/${formId}/corrected-copy`);

/** @returns {Promise<Schemas["IdentityConfirmation"]>} */
export const confirmSignerIdentity = (formId, password) =>
  apiClient.post("/auth/confirm", { formId, password });

/**
 * @param {string} formId
 * @param {Schemas["FormSignatureRequest"]} body
 * @returns {Promise<FormDetail>}
 */
export const signForm = (formId, body) =>
  apiClient.post(`/forms/${formId}/signatures`, body);

/** @returns {Promise<Schemas["Page_HospitalSuggestion_"]>} */
export const listHospitalSuggestions = (formId) =>
  apiClient.get(`/forms/${formId}/hospital-suggestions`);

/** @returns {Promise<Schemas["PrintedForm"]>} */
export const getFormPreview = (formId) =>
  apiClient.get(`/forms/${formId}/preview`);

/**
 * @param {string} formId
 * @param {{includeRecommendations?: boolean}} params
 * @returns {Promise<Schemas["FormHtml"]>}
 */
export const getFormHtml = (formId, params) =>
  apiClient.get(`/forms/${formId}/html`, { params });

/**
 * @param {string} formId
 * @param {{includeRecommendations?: boolean}} params
 * @returns {Promise<ArrayBuffer>}
 */
export const getFormPdf = (formId, params) =>
  apiClient.get(`/forms/${formId}/pdf`, {
    params,
    responseType: "arraybuffer",
  });
