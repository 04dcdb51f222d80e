/**
 * @typedef {object} OutboxWrite
 * @property {string} entity The kind of record, such as "slot".
 * @property {"create" | "update" | "delete"} operation
 * @property {{id: string}[]} records Each affected record, with the fields to
 *   show until the write has synced.
 * @property {{method: string, url: string, data?: object, params?: object, file?: object}} request
 *   `file` is a stored file, sent as the multipart body.
 * @property {string} title Shown on the Outbox screen, as is `subtitle`.
 * @property {string} [subtitle]
 * @property {unknown[][]} queryKeys The queries to refetch after the write.
 * @property {{name: string, params?: object}} [editRoute] Opened by "Edit".
 * @property {string} [replacesItemId] The failed item that this write corrects.
 *
 * @typedef {OutboxWrite & {
 *   id: string,
 *   status: "pending" | "failed",
 *   createdAt: string,
 *   error?: object,
 * }} OutboxItem `id` is also the write's Idempotency-Key.
 */

export function affectsRecord(item, recordId) {
  return item.records.some(({ id }) => id === recordId);
}

function sharesRecord(item, otherItem) {
  return item.records.some(({ id }) => affectsRecord(otherItem, id));
}

/** Whether an earlier write to one of `item`'s records is still queued. */
export function hasPredecessor(items, item) {
  return items
    .slice(0, items.indexOf(item))
    .some((earlierItem) => sharesRecord(item, earlierItem));
}

export function findNextItem(items) {
  return items.find(
    (item) => item.status === "pending" && !hasPredecessor(items, item)
  );
}

/** Returns the item and, if it creates records, the later writes to them. */
export function findItemWithDependants(items, itemId) {
  const index = items.findIndex(({ id }) => id === itemId);
  if (index === -1) return [];
  const item = items[index];
  return item.operation === "create"
    ? items.slice(index).filter((laterItem) => sharesRecord(item, laterItem))
    : [item];
}

/** Returns `[id, version]` for each versioned record of a response body. */
export function getRecordVersions(response) {
  return [response?.items ?? response]
    .flat()
    .filter((record) => Number.isInteger(record?.version))
    .map(({ id, version }) => [id, version]);
}

/**
 * Raises the `version` that an unsent write expects to the one that this
 * device's own earlier write produced, so that the two do not conflict.
 */
export function rebaseItem(item, versionByRecordId) {
  const { request, records } = item;
  const record = records.find(({ id }) => request.url.includes(id));
  const version = versionByRecordId.get((record ?? records[0]).id);
  return request.data?.version < version
    ? { ...item, request: { ...request, data: { ...request.data, version } } }
    : item;
}

/** @returns {"failed" | "pending" | undefined} */
export function getSyncStatus(items) {
  return items.some(({ status }) => status === "failed")
    ? "failed"
    : items[0]?.status;
}

/**
 * Returns `records` as they will be once `items` have synced. Each changed
 * record gains a `syncStatus`. A record whose deletion failed stays.
 */
export function applyOutboxItems(records, items) {
  const recordById = new Map(records.map((record) => [record.id, record]));
  for (const { operation, status, records: changes } of items) {
    for (const change of changes) {
      const record = recordById.get(change.id);
      const syncStatus = record?.syncStatus === "failed" ? "failed" : status;
      if (operation === "delete" && syncStatus === "pending") {
        recordById.delete(change.id);
      } else if (record || operation === "create") {
        recordById.set(change.id, { ...record, ...change, syncStatus });
      }
    }
  }
  return [...recordById.values()];
}
