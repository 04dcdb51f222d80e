import { apiClient } from "./client";

const MAX_PAGE_SIZE = 200;

/** Returns every item of a list that the app needs whole, such as a directory. */
export async function fetchAllPages(url, params) {
  const items = [];
  let cursor;
  do {
    const page = await apiClient.get(url, {
      params: { ...params, cursor, limit: MAX_PAGE_SIZE },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
