import { createStore } from "zustand";

import { createMutex } from "../concurrency";

const STORAGE_NAME = "outbox";

/** The stored list of outbox items, mirrored in a store for the screens. */
export function createQueue(storage) {
  const store = createStore(() => ({ items: [] }));
  const runExclusive = createMutex("outbox-queue");

  /** Reads before each write, because another tab may have changed the list. */
  function updateItems(transformItems) {
    return runExclusive(async () => {
      const storedText = (await storage.getItem(STORAGE_NAME)) ?? "[]";
      const text = JSON.stringify(transformItems(JSON.parse(storedText)));
      if (text !== storedText) await storage.setItem(STORAGE_NAME, text);
      if (text !== JSON.stringify(store.getState().items)) {
        store.setState({ items: JSON.parse(text) });
      }
      return store.getState().items;
    });
  }

  return {
    store,
    updateItems,
    onExternalChange: (listener) =>
      storage.onExternalChange(STORAGE_NAME, listener),
    loadItems: () => updateItems((items) => items),
    updateItem: (itemId, changes) =>
      updateItems((items) =>
        items.map((item) =>
          item.id === itemId ? { ...item, ...changes } : item
        )
      ),
  };
}
