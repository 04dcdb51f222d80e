import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { Platform } from "react-native";

import { ApiError, createUserStorage } from "#services";

import { createQueryClient } from "./queryClient";
import { createPersistOptions } from "./queryPersistence";

const QUERY_KEY = ["example"];

async function createFilledClient(data, persistence = "phone") {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValue(data);
  await queryClient.fetchQuery({
    queryKey: QUERY_KEY,
    queryFn,
    meta: { persistence },
  });
  return { queryClient, queryFn };
}

async function readAfterRestart(queryClient) {
  const options = createPersistOptions(createUserStorage("user"));
  const nextClient = createQueryClient();
  await persistQueryClientSave({ ...options, queryClient });
  await persistQueryClientRestore({ ...options, queryClient: nextClient });
  return nextClient.getQueryData(QUERY_KEY);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["phone", Platform.OS, "data"],
  ["phone", "web", undefined],
  ["everywhere", "web", "data"],
  [null, Platform.OS, undefined],
])(
  "persistence %s on %s restores %s",
  async (persistence, platform, expected) => {
    const { queryClient } = await createFilledClient("data", persistence);
    jest.replaceProperty(Platform, "OS", platform);

    expect(await readAfterRestart(queryClient)).toBe(expected);
  }
);

test.each([
  [0, "data"],
  [403, undefined],
  [404, undefined],
])(
  "a refetch that failed with status %i restores %s",
  async (status, expected) => {
    const { queryClient, queryFn } = await createFilledClient("data");
    queryFn.mockRejectedValue(new ApiError({ status }));

    await queryClient.refetchQueries();

    expect(await readAfterRestart(queryClient)).toBe(expected);
  }
);

test("stores the first four pages of a list", async () => {
  const pages = [1, 2, 3, 4, 5];
  const { queryClient } = await createFilledClient({
    pages,
    pageParams: pages,
  });

  expect((await readAfterRestart(queryClient)).pages).toEqual([1, 2, 3, 4]);
});

test("omits a query that exceeds the size limit", async () => {
  const { queryClient } = await createFilledClient("x".repeat(1_000_000));

  expect(await readAfterRestart(queryClient)).toBeUndefined();
});
