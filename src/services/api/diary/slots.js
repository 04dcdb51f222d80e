import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */

const PAGE_SIZE = 200;

/**
 * Fetches every slot that ends after the instant `from`.
 *
 * @returns {Promise<Schemas["SlotResponse"][]>}
 */
export async function listAllSlots(from) {
  const slots = [];
  let cursor;
  do {
    const page = await apiClient.get("/slots", {
      params: { from, cursor, limit: PAGE_SIZE },
    });
    slots.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return slots;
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
