import { QueryClientProvider } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { createContext, use, useEffect, useState } from "react";

import { apiClient, createOutbox, createUserStorage } from "#services";

import { createQueryClient, refetchAfterWrite } from "./queryClient";
import { createPersistOptions } from "./queryPersistence";
import { useRealtimeEvent, useRealtimeInvalidation } from "./useRealtime";
import { useServices } from "./useServices";

const UserDataContext = createContext(null);

export function useUserData() {
  return use(UserDataContext);
}

function createUserData(userId, queryClient, services) {
  const { connectivity, storedFiles } = services;
  const storage = createUserStorage(userId);
  const outbox = createOutbox({
    client: apiClient,
    storage,
    connectivity,
    storedFiles,
    onItemSynced: ({ queryKeys }) => refetchAfterWrite(queryClient, queryKeys),
  });
  let isActive = false;
  const persistOptions = createPersistOptions({
    ...storage,
    // A throttled write can come after the session has ended.
    async setItem(name, text) {
      if (isActive) await storage.setItem(name, text);
    },
  });

  /** Starts the outbox and the cache writes. Returns the function that stops them. */
  function startSync() {
    isActive = true;
    const stopOutbox = outbox.start();
    return () => {
      isActive = false;
      stopOutbox();
    };
  }

  return { storage, outbox, persistOptions, startSync };
}

function SignedInDataProvider({ userId, queryClient, children }) {
  const services = useServices();
  const [userData] = useState(() =>
    createUserData(userId, queryClient, services)
  );
  useEffect(() => userData.startSync(), [userData]);
  useRealtimeEvent("connect", userData.outbox.replay);
  useRealtimeInvalidation(queryClient);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={userData.persistOptions}
    >
      <UserDataContext value={userData}>{children}</UserDataContext>
    </PersistQueryClientProvider>
  );
}

/**
 * Provides the query cache and, when `userId` is set, that user's storage,
 * outbox and socket. Key it by `userId`, so that two users share nothing.
 */
export function UserDataProvider({ userId, children }) {
  const [queryClient] = useState(createQueryClient);

  return userId ? (
    <SignedInDataProvider userId={userId} queryClient={queryClient}>
      {children}
    </SignedInDataProvider>
  ) : (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
