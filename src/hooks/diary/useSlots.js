import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { listAllSlots } from "#services";
import {
  addDays,
  compareByStart,
  findAvailableNowSlot,
  MINUTE_MS,
  toDateString,
  toInstant,
} from "#utils";

import { useProfileQuery } from "../accounts";
import { useNow } from "../common";
import { useOutboxOverlay } from "../shell";

export const SLOT_ENTITY = "slot";
export const slotKeys = {
  all: ["slots"],
  // Has no date in it, so that an offline start on a later day finds the cache.
  current: ["slots", "current"],
  history: (from) => ["slots", "history", from],
  leave: ["slots", "leave"],
};

// Covers the first week of the current month's grid.
const CURRENT_HISTORY_DAYS = 37;

/**
 * `data` is the doctor's recent and future slots, sorted by start, with the
 * unsynced writes applied. An earlier instant `from` adds older slots.
 */
export function useSlotsQuery(from) {
  const currentFrom = toInstant(addDays(toDateString(), -CURRENT_HISTORY_DAYS));
  const isHistory = from !== undefined && from < currentFrom;
  const { data, error, isError, refetch } = useQuery({
    queryKey: isHistory ? slotKeys.history(from) : slotKeys.current,
    queryFn: () => listAllSlots(isHistory ? from : currentFrom),
    placeholderData: keepPreviousData,
    meta: {
      invalidatedBy: ["slot:changed"],
      persistence: isHistory ? undefined : "everywhere",
    },
  });
  const overlaidSlots = useOutboxOverlay(SLOT_ENTITY, data);
  const slots = useMemo(
    () =>
      overlaidSlots
        .filter(
          ({ isCleared, syncStatus }) => !isCleared || syncStatus === "failed"
        )
        .sort(compareByStart),
    [overlaidSlots]
  );

  return {
    data: data || slots.length > 0 ? slots : undefined,
    error,
    isError,
    refetch,
  };
}

export function useAvailableNowSlot() {
  return findAvailableNowSlot(useSlotsQuery().data ?? [], useNow(MINUTE_MS));
}

/** Returns the postcode that a new slot starts with. */
export function useDefaultSlotPostcode() {
  const { data: profile } = useProfileQuery();
  const { data: slots } = useSlotsQuery();
  return profile?.basePostcode ?? slots?.at(-1)?.postcode ?? "";
}
