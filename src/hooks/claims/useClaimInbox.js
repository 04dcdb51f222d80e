import { useState } from "react";

import {
  EMPTY_INBOX_FILTERS,
  getDefaultInboxOrder,
  getPageItems,
  MINUTE_MS,
} from "#utils";

import { useDebouncedValue } from "../common";
import { useClaimsQuery } from "./useClaims";
import { useClaimSelection } from "./useClaimSelection";

const INITIAL_VIEW = {
  queue: "toReview",
  search: "",
  filters: EMPTY_INBOX_FILTERS,
  ...getDefaultInboxOrder("toReview"),
};

/** The state of a payer's inbox: its view, its claims and those selected. */
export function useClaimInbox() {
  const [view, setView] = useState(INITIAL_VIEW);
  const { queue, filters, sort, order } = view;
  const search = useDebouncedValue(view.search.trim());
  const filterParams = {
    ...filters,
    queue: queue === "all" ? null : queue,
    search: search || null,
  };
  const query = useClaimsQuery(
    { ...filterParams, sort, order },
    {
      gcTime: MINUTE_MS,
      // Within a queue, the rows stay until those of a new search or order arrive.
      placeholderData: (data, previousQuery) =>
        previousQuery?.queryKey.at(-1).queue === filterParams.queue
          ? data
          : undefined,
    }
  );
  const selection = useClaimSelection(query);

  function updateView(changes) {
    selection.clearSelection();
    setView({ ...view, ...changes });
  }

  return {
    ...view,
    filterParams,
    filterCount: Object.values(filters).filter((value) => value !== null)
      .length,
    query,
    claims: getPageItems(query.data),
    selection,
    updateView,
    selectQueue: (nextQueue) =>
      updateView({ queue: nextQueue, ...getDefaultInboxOrder(nextQueue) }),
  };
}
