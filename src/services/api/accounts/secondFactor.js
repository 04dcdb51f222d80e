import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["SecondFactorStatus"]>} */
export const getSecondFactorStatus = () => apiClient.get("/auth/second-factor");

/**
 * @param {Schemas["PasswordCheckRequest"]} body
 * @returns {Promise<Schemas["SecondFactorSetup"]>}
 */
export const startSecondFactorSetup = (body) =>
  apiClient.post("/auth/second-factor/setup", body);

/** @param {Schemas["AuthenticatorCodeRequest"]} body */
export const enableSecondFactor = (body) =>
  apiClient.post("/auth/second-factor/enable", body);

/** @param {Schemas["PasswordCheckRequest"]} body */
export const disableSecondFactor = (body) =>
  apiClient.post("/auth/second-factor/disable", body);

/**
 * @param {Schemas["PasswordCheckRequest"]} body
 * @returns {Promise<Schemas["RecoveryCodes"]>}
 */
export const regenerateRecoveryCodes = (body) =>
  apiClient.post("/auth/second-factor/recovery-codes", body);
