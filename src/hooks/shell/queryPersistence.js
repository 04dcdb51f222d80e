import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { removeOldestQuery } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { Platform } from "react-native";

// The lifetime of a refresh token.
const MAX_AGE_MS = 30 * 24 * 60 * 60_000;

function shouldPersistQuery({ meta, state }) {
  const isPermitted =
    meta?.persistence === "everywhere" ||
    (meta?.persistence === "phone" && Platform.OS !== "web");
  return isPermitted && Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
}

/** A failed refetch keeps the query's data, so only that data is stored. */
function omitQueryError(query) {
  const state = {
    ...query.state,
    status: "success",
    error: null,
    fetchFailureReason: null,
    // Events may be missed before the next start.
    isInvalidated: true,
  };
  return { ...query, state };
}

function serializeCache({ clientState, ...cache }) {
  const queries = clientState.queries.map(omitQueryError);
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
