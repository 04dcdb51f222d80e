import { QueryObserver } from "@tanstack/react-query";

import { ApiError } from "#services";

import {
  createQueryClient,
  invalidateAfterChange,
  refetchAfterWrite,
} from "./queryClient";

const QUERY_KEY = ["records"];

function observeQuery(queryFn, options) {
  const queryClient = createQueryClient();
  new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn,
    ...options,
  }).subscribe(() => {});
  return queryClient;
}

// A query that failed to refresh starts an interval.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("invalidateAfterChange", () => {
  test("repeats a first fetch that began before the change", async () => {
    const queryClient = observeQuery(
      jest.fn().mockResolvedValueOnce("before").mockResolvedValue("after")
    );

    await invalidateAfterChange(queryClient, { queryKey: QUERY_KEY });

    expect(queryClient.getQueryData(QUERY_KEY)).toBe("after");
  });

  test("fetches twice for a burst of 100 changes", async () => {
    const queryFn = jest.fn().mockResolvedValue("after");
    const queryClient = observeQuery(queryFn, { initialData: "before" });

    await Promise.all(
      Array.from({ length: 100 }, () =>
        invalidateAfterChange(queryClient, { queryKey: QUERY_KEY })
      )
    );

    expect(queryFn).toHaveBeenCalledTimes(2);
  });
});

describe("refetchAfterWrite", () => {
  const observeFailingQuery = (problem) =>
    observeQuery(jest.fn().mockRejectedValue(new ApiError(problem)), {
      initialData: "before",
    });

  test("rejects when a refetch gets no response", async () => {
    const queryClient = observeFailingQuery({ code: "timeout" });

    await expect(
      refetchAfterWrite(queryClient, [QUERY_KEY])
    ).rejects.toMatchObject({ code: "timeout" });
  });

  test("resolves when the written record no longer exists", async () => {
    const queryClient = observeFailingQuery({ status: 404, code: "not_found" });

    await expect(
      refetchAfterWrite(queryClient, [QUERY_KEY])
    ).resolves.toBeUndefined();
  });
});
