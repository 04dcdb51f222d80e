import { useState } from "react";

import { getPageItems } from "#utils";

/**
 * Returns the selection props of a DataTable. The first row is selected until
 * another is pressed, and again when that one leaves the list.
 */
export function useRowSelection(query) {
  const [pressedId, setPressedId] = useState(null);
  const items = getPageItems(query.data);
  const selectedItem = items.find(({ id }) => id === pressedId) ?? items[0];
  return {
    selectedId: selectedItem?.id,
    onRowPress: ({ id }) => setPressedId(id),
  };
}
