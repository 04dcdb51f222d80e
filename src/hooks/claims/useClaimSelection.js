import { useState } from "react";

import { getPageItems, MAX_BULK_CLAIM_COUNT } from "#utils";

/** Leaves out what needs a closer look: flagged claims and started reviews. */
function findRoutineClaims(data) {
  const isRoutine = ({ status, flags }) =>
    status === "approved" || (status === "submitted" && flags.length === 0);
  return getPageItems(data).filter(isRoutine).slice(0, MAX_BULK_CLAIM_COUNT);
}

/**
 * The claims chosen for a bulk action. Each keeps the `version` that it had when
 * it was chosen, so that the server refuses one that has changed since.
 */
export function useClaimSelection(query) {
  const [chosenClaims, setChosenClaims] = useState([]);
  const listedIds = new Set(getPageItems(query.data).map(({ id }) => id));
  const claims = chosenClaims.filter(({ id }) => listedIds.has(id));
  const isSelected = (claim) => claims.some(({ id }) => id === claim.id);

  function toggleClaim(claim) {
    setChosenClaims(
      isSelected(claim)
        ? claims.filter(({ id }) => id !== claim.id)
        : [...claims, claim].slice(0, MAX_BULK_CLAIM_COUNT)
    );
  }

  async function selectRoutineClaims() {
    let result = query;
    while (
      result.hasNextPage &&
      !result.isError &&
      findRoutineClaims(result.data).length < MAX_BULK_CLAIM_COUNT
    ) {
      result = await query.fetchNextPage({ cancelRefetch: false });
    }
    setChosenClaims(findRoutineClaims(result.data));
  }

  return {
    claims,
    hasRoutineClaims:
      query.hasNextPage || findRoutineClaims(query.data).length > 0,
    isSelected,
    toggleClaim,
    selectRoutineClaims,
    clearSelection: () => setChosenClaims([]),
  };
}
