import uuid from "react-native-uuid";

import { ApiError } from "../api/ApiError";
import { IDEMPOTENCY_HEADER } from "../api/idempotency";
import { createBackoffTimer, createMutex } from "../concurrency";
import {
  findItemWithDependants,
  findNextItem,
  getRecordVersions,
  hasPredecessor,
  rebaseItem,
} from "./items";
import { createQueue } from "./queue";

const UPLOAD_TIMEOUT_MS = 180_000;
// How long a form waits for the server's answer before it reports "queued".
const SUBMIT_TIMEOUT_MS = 5000;

function isRefusal(error) {
  return (
    error instanceof ApiError && !error.isTransient && error.status !== 401
  );
}

/**
 * Creates one user's queue of writes. `docs/offline.md` has its rules.
 *
 * @param {object} dependencies
 * @param {(item: import("./items").OutboxItem) => Promise<unknown>} dependencies.onItemSynced
 *   Awaited before the item leaves the queue, so that its record never
 *   disappears between the two. A rejection keeps the item for the next replay.
 */
export function createOutbox({
  client,
  storage,
  connectivity,
  storedFiles,
  onItemSynced,
}) {
  const queue = createQueue(storage);
  const runExclusive = createMutex("outbox-replay");
  const retryTimer = createBackoffTimer(replay);
  const versionByRecordId = new Map();
  const resolverByItemId = new Map();
  let isStarted = false;

  async function sendItem({ id, request: { file, ...request } }) {
    const headers = { [IDEMPOTENCY_HEADER]: id };
    if (!file) return client.request({ ...request, headers });
    const data = await storedFiles.createFormData(file).catch(() => {
      throw new ApiError({ status: 410, code: "stored_file_missing" });
    });
    return client.request({
      ...request,
      data,
      headers: { ...headers, "Content-Type": "multipart/form-data" },
      timeout: UPLOAD_TIMEOUT_MS,
    });
  }

  async function removeItems(removedItems) {
    const removedIds = removedItems.map(({ id }) => id);
    await queue.updateItems((items) =>
      items
        // An item with a predecessor has not been sent, so its body may change.
        .map((item) =>
          hasPredecessor(items, item)
            ? rebaseItem(item, versionByRecordId)
            : item
        )
        .filter(({ id }) => !removedIds.includes(id))
    );
    const files = removedItems.flatMap(({ request }) => request.file ?? []);
    await Promise.allSettled(files.map((file) => storedFiles.deleteFile(file)));
  }

  async function handleSuccess(item, response) {
    for (const [recordId, version] of getRecordVersions(response)) {
      versionByRecordId.set(recordId ?? item.records[0].id, version);
    }
    await onItemSynced(item);
    await removeItems([item]);
    resolverByItemId.get(item.id)?.({ isQueued: false, response });
  }

  async function handleRefusal(item, error) {
    const resolveOutcome = resolverByItemId.get(item.id);
    // A form that still awaits its new write keeps the input and shows the error.
    const queueUpdate =
      resolveOutcome && !item.replacesItemId
        ? removeItems([item])
        : queue.updateItem(item.id, { status: "failed", error: { ...error } });
    // Resolving now prevents the timeout from reporting a removed item as queued.
    resolveOutcome?.(queueUpdate.then(() => ({ error })));
    await queueUpdate;
  }

  async function syncItem(item) {
    try {
      await handleSuccess(item, await sendItem(item));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await handleRefusal(item, error);
    }
  }

  async function loadNextItem() {
    const knownItems = queue.store.getState().items;
    const items = await queue.loadItems();
    const isSentByAnotherTab = ({ id }) =>
      !items.some((item) => item.id === id);
    await Promise.allSettled(
      knownItems.filter(isSentByAnotherTab).map(onItemSynced)
    );
    return findNextItem(items);
  }

  /** The delay lets the other tab send its own write, unless it has closed. */
  async function handleExternalChange() {
    if ((await loadNextItem()) && isStarted) retryTimer.schedule();
  }

  async function syncItems() {
    let item = await loadNextItem();
    while (item && isStarted && !connectivity.getState().isOffline) {
      await syncItem(item);
      retryTimer.reset();
      item = await loadNextItem();
    }
  }

  /** Sends the queue in order. A transient failure schedules another replay. */
  async function replay() {
    try {
      await runExclusive(syncItems);
    } catch (error) {
      const retryAfterSeconds = error.params?.retryAfterSeconds ?? 0;
      if (isStarted) retryTimer.schedule(retryAfterSeconds * 1000);
    }
  }

  async function waitForOutcome(itemId) {
    let timeoutId;
    const outcome = await new Promise((resolve) => {
      const resolveAsQueued = () => resolve({ isQueued: true });
      resolverByItemId.set(itemId, resolve);
      timeoutId = setTimeout(resolveAsQueued, SUBMIT_TIMEOUT_MS);
      replay().then(resolveAsQueued);
    });
    clearTimeout(timeoutId);
    resolverByItemId.delete(itemId);
    return outcome;
  }

  return {
    store: queue.store,
    replay,

    /** Replays now and on each reconnection. Returns the function that stops. */
    start() {
      isStarted = true;
      const subscriptions = [
        connectivity.subscribe(replay),
        queue.onExternalChange(handleExternalChange),
      ];
      replay();
      return () => {
        isStarted = false;
        subscriptions.forEach((unsubscribe) => unsubscribe());
        retryTimer.reset();
      };
    },

    /**
     * Stores a write, then tries to send it. An immediate refusal rejects and
     * queues nothing, so that the form can show the error beside its field.
     *
     * @param {import("./items").OutboxWrite} write
     * @returns {Promise<{isQueued: boolean, response?: unknown}>}
     */
    async submit(write) {
      const item = {
        ...rebaseItem(write, versionByRecordId),
        id: uuid.v4(),
        status: "pending",
        createdAt: new Date().toISOString(),
      };
      const isReplaced = ({ id, status }) =>
        id === write.replacesItemId && status === "failed";
      await queue.updateItems((items) =>
        items.some(isReplaced)
          ? items.map((other) => (isReplaced(other) ? item : other))
          : [...items, item]
      );
      const { error, ...result } = await waitForOutcome(item.id);
      if (error) throw error;
      return result;
    },

    async retryItem(itemId) {
      await queue.updateItem(itemId, { status: "pending", error: undefined });
      await replay();
    },

    async discardItem(itemId) {
      await removeItems(
        findItemWithDependants(await queue.loadItems(), itemId)
      );
      replay();
    },

    discardAllItems: async () => removeItems(await queue.loadItems()),
  };
}
