import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Profile"]>} */
export const getProfile = () => apiClient.get("/me/profile");

/** @param {Schemas["ProfileUpdate"]} changes */
export const buildUpdateProfileRequest = (changes) => ({
  method: "patch",
  url: "/me/profile",
  data: changes,
});
