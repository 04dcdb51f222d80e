import { modelName, osName } from "expo-device";

import { usesRefreshCookie } from "../../session/credentialStorage";
import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["TokenPair"]>} */
function requestTokens(url, body) {
  return apiClient.post(url, {
    ...body,
    deviceName: modelName ?? osName,
    useCookie: usesRefreshCookie,
  });
}

/** @param {Schemas["SignInRequest"]} body */
export const signInUser = (body) => requestTokens("/auth/login", body);

/** @param {Schemas["RegistrationRequest"]} body */
export const registerUser = (body) => requestTokens("/auth/register", body);

/** @param {Schemas["InvitationAcceptanceRequest"]} body */
export const acceptInvitation = (body) =>
  requestTokens("/auth/accept-invitation", body);

/** @returns {Promise<Schemas["InvitationPreview"]>} */
export const previewInvitation = (token) =>
  apiClient.post("/auth/preview-invitation", { token });
