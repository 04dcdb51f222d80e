import { fetchAllPages } from "../fetchAllPages";

/** @typedef {import("../schema").components["schemas"]} Schemas */

/**
 * Fetches every slot that ends after the instant `from`.
 *
 * @returns {Promise<Schemas["SlotResponse"][]>}
 */
export function listAllSlots(from) {
  return fetchAllPages("/slots", { from });
}

/** @param {Schemas["SlotCreateRequest"]} data */
export function buildCreateSlotsRequest(data) {
  return { method: "post", url: "/slots", data };
}

/** @param {Schemas["SlotUpdateRequest"]} data */
export function buildUpdateSlotRequest(slotId, data) {
  return { method: "patch", url: `/slots/${slotId}`, data };
}

/** @param {Schemas["SlotScope"]} scope */
export function buildDeleteSlotRequest(slotId, scope) {
  return { method: "delete", url: `/slots/${slotId}`, params: { scope } };
}

/** @param {Schemas["SeriesExtensionRequest"]} data */
export function buildExtendSeriesRequest(slotId, data) {
  return { method: "post", url: `/slots/${slotId}/extend`, data };
}

/** @param {Schemas["LeaveRequest"]} data */
export function buildClearSlotsRequest(data) {
  return { method: "post", url: "/slots/clear", data };
}

/** @returns {Promise<Schemas["LeaveResponse"][]>} */
export function listAllLeavePeriods() {
  return fetchAllPages("/leave-periods");
}

export function buildCancelLeaveRequest(leaveId) {
  return { method: "delete", url: `/leave-periods/${leaveId}` };
}
