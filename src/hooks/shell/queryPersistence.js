import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { removeOldestQuery } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { DAY_MS } from "#utils";

// The lifetime of a refresh token.
const MAX_AGE_MS = 30 * DAY_MS;
const MAX_PAGE_COUNT = 4;
// Android cannot read an AsyncStorage value over 2 MB, and base64 adds a third.
const MAX_CACHE_LENGTH = 1_000_000;

function shouldPersistQuery({ meta, state }) {
  const isPermitted =
    meta?.persistence === "everywhere" ||
    (meta?.persistence === "phone" && Platform.OS !== "web");
  return isPermitted && Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
}

function truncatePages(data) {
  if (!data?.pageParams) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** A failed refetch keeps the query's data, so only that data is stored. */
function createStoredQuery(query) {
  const state = {
    ...query.state,
    data: truncatePages(query.state.data),
    status: "success",
    error: null,
    fetchFailureReason: null,
    // Events may be missed before the next start.
    isInvalidated: true,
  };
  return { ...query, state };
}

/** Stores the newest queries that fit within MAX_CACHE_LENGTH. */
function serializeCache({ clientState, ...cache }) {
  const candidates = clientState.queries
    .map(createStoredQuery)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(storage) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: "queries",
      serialize: serializeCache,
      retry: removeOldestQuery,
    }),
    maxAge: MAX_AGE_MS,
    // Another release may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
