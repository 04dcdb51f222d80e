import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @param {Schemas["ResetLinkRequest"]} body */
export const requestResetLink = (body) =>
  apiClient.post("/auth/forgot-password", body);

/** @param {Schemas["PasswordResetRequest"]} body */
export const resetPassword = (body) =>
  apiClient.post("/auth/reset-password", body);

/** @param {Schemas["PasswordChangeRequest"]} body */
export const changePassword = (body) =>
  apiClient.post("/auth/change-password", body);

/** @param {Schemas["EmailChangeRequest"]} body */
export const requestEmailChange = (body) =>
  apiClient.post("/auth/change-email", body);

/** @param {Schemas["LinkTokenRequest"]} body */
export const confirmEmail = (body) =>
  apiClient.post("/auth/confirm-email", body);

export const resendConfirmationLink = () =>
  apiClient.post("/auth/resend-confirmation");
