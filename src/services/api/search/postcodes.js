import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["PostcodeOrPoint"]} location
 * @returns {Promise<Schemas["PostcodeLookupResult"]>}
 */
export const lookUpPostcode = (location) =>
  apiClient.post("/postcodes/lookup", location, { isReadOnly: true });

/**
 * @param {Schemas["MapBounds"]} bounds
 * @returns {Promise<Schemas["Page_SettlementLabel_"]>}
 */
export const searchSettlements = (bounds) =>
  apiClient.post("/settlements/search", bounds, { isReadOnly: true });
