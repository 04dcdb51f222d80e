import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */
/** @typedef {Promise<Schemas["AssessmentResponse"]>} AssessmentResult */

/** @returns {Promise<Schemas["Page_AssessmentSummary_"]>} */
export function listAssessments(params) {
  return apiClient.get("/assessments", { params });
}

/** @returns {Promise<Schemas["Page_TeamAssessment_"]>} */
export function listTeamAssessments(params) {
  return apiClient.get("/team-assessments", { params });
}

/** @returns {AssessmentResult} */
export function getAssessment(assessmentId) {
  return apiClient.get(`/assessments/${assessmentId}`);
}

/**
 * @param {Schemas["AssessmentCreateRequest"]} body
 * @returns {AssessmentResult}
 */
export function createAssessment(body) {
  return apiClient.post("/assessments", body);
}

/**
 * @param {string} assessmentId
 * @param {Schemas["AssessmentUpdateRequest"]} body
 * @returns {AssessmentResult}
 */
export function updateAssessment(assessmentId, body) {
  return apiClient.patch(`/assessments/${assessmentId}`, body);
}

/**
 * @param {string} assessmentId
 * @param {Schemas["HoldingExtensionRequest"]} body
 * @returns {AssessmentResult}
 */
export function extendHoldingPower(assessmentId, body) {
  return apiClient.post(
    `/assessments/${assessmentId}/extend-holding-power`,
    body
  );
}

/**
 * @param {string} assessmentId
 * @param {Schemas["AssessmentCompletionRequest"]} body
 * @returns {AssessmentResult}
 */
export function completeAssessment(assessmentId, body) {
  return apiClient.post(`/assessments/${assessmentId}/complete`, body);
}

/**
 * @param {string} assessmentId
 * @param {Schemas["CompletionUpdateRequest"]} body
 * @returns {AssessmentResult}
 */
export function updateAssessmentCompletion(assessmentId, body) {
  return apiClient.patch(`/assessments/${assessmentId}/completion`, body);
}

/**
 * @param {string} assessmentId
 * @param {Schemas["AssessmentCancellationRequest"]} body
 * @returns {AssessmentResult}
 */
export function cancelAssessment(assessmentId, body) {
  return apiClient.post(`/assessments/${assessmentId}/cancel`, body);
}

/** @returns {AssessmentResult} */
export function takeOverAssessment(assessmentId) {
  return apiClient.post(`/assessments/${assessmentId}/take-over`);
}
