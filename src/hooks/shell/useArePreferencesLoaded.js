import { useEffect, useState } from "react";

import { usePreferencesStore } from "#stores";

export function useArePreferencesLoaded() {
  const [areLoaded, setAreLoaded] = useState(false);

  useEffect(() => {
    usePreferencesStore.persist.rehydrate().then(() => setAreLoaded(true));
  }, []);

  return areLoaded;
}
