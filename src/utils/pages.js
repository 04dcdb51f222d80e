/** Spread into useInfiniteQuery for a list of `{ items, nextCursor }` pages. */
export const pagedQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

export function getPageItems(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
