export const MAX_BULK_CLAIM_COUNT = 200;

export const INBOX_QUEUES = ["toReview", "approved", "paid", "rejected", "all"];

export const EMPTY_INBOX_FILTERS = {
  isFlagged: null,
  assessedFrom: null,
  assessedTo: null,
  paidFrom: null,
  paidTo: null,
};

export function isWorkQueue(queue) {
  return queue === "toReview" || queue === "approved";
}

/** Work starts with the longest wait; the other queues with the latest claim. */
export function getDefaultInboxOrder(queue) {
  return { sort: "submittedAt", order: isWorkQueue(queue) ? "asc" : "desc" };
}

export function isPayingOrganisation({ type }) {
  return type !== "amhpService";
}
