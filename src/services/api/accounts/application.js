import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["AccountApplication"]>} */
export const getApplication = () => apiClient.get("/me/application");

/** @param {Schemas["ApplicationRequest"]} body */
export const replaceApplication = (body) =>
  apiClient.put("/me/application", body);
