import { useState } from "react";

/** Returns the first `value` that was not undefined, and ignores later ones. */
export function useFirstDefinedValue(value) {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);
  return firstValue ?? value;
}
