import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { affectsRecord, applyOutboxItems, getSyncStatus } from "#services";

import { useUserData } from "./UserDataProvider";

/** Returns the queued items, oldest first, optionally of one entity or record. */
export function useOutboxItems({ entity, recordId } = {}) {
  const isMatch = (item) =>
    (!entity || item.entity === entity) &&
    (!recordId || affectsRecord(item, recordId));

  return useStore(
    useUserData().outbox.store,
    useShallow(({ items }) => items.filter(isMatch))
  );
}

/** @returns {"failed" | "pending" | undefined} */
export function useSyncStatus(recordId) {
  return useStore(useUserData().outbox.store, ({ items }) =>
    getSyncStatus(items.filter((item) => affectsRecord(item, recordId)))
  );
}

/** Returns the server's `records` with the queued writes of `entity` applied. */
export function useOutboxOverlay(entity, records) {
  const items = useOutboxItems({ entity });
  return useMemo(
    () => applyOutboxItems(records ?? [], items),
    [records, items]
  );
}

/**
 * A mutation that also works offline. It resolves with `{isQueued, response}`.
 *
 * @param {(variables: any) => object} createWrite Returns an OutboxWrite.
 */
export function useOutboxMutation(createWrite, options) {
  const { outbox } = useUserData();

  return useMutation({
    mutationFn: async (variables) =>
      outbox.submit(await createWrite(variables)),
    ...options,
  });
}

export function useDiscardOutboxItemMutation() {
  return useMutation({ mutationFn: useUserData().outbox.discardItem });
}

export function useRetryOutboxItemMutation() {
  return useMutation({ mutationFn: useUserData().outbox.retryItem });
}

export function useReplayOutboxMutation() {
  return useMutation({ mutationFn: useUserData().outbox.replay });
}
