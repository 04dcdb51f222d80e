import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { listAllLeavePeriods } from "#services";

import { useOutboxItems, useOutboxOverlay } from "../shell";
import { SLOT_ENTITY, slotKeys } from "./useSlots";

export const LEAVE_ENTITY = "leave";

/** `data` is the doctor's leave, with the unsynced writes applied. */
export function useLeavePeriodsQuery() {
  const { data, refetch } = useQuery({
    queryKey: slotKeys.leave,
    queryFn: listAllLeavePeriods,
    meta: { invalidatedBy: ["slot:changed"], persistence: "everywhere" },
  });
  // New leave is queued as a write to the slots that it clears.
  const slotWrites = useOutboxItems({ entity: SLOT_ENTITY });
  const leavePeriods = useMemo(
    () => [
      ...(data ?? []),
      ...slotWrites
        .map(({ records, status }) => ({ ...records[0], syncStatus: status }))
        .filter((record) => record.isLeave),
    ],
    [data, slotWrites]
  );
  return { data: useOutboxOverlay(LEAVE_ENTITY, leavePeriods), refetch };
}
