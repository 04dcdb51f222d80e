import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { getCurrentUser, localNotifications } from "#services";

import { useUserData } from "./UserDataProvider";
import { useServices } from "./useServices";

export const CURRENT_USER_QUERY_KEY = ["currentUser"];

/**
 * @returns {{isRestored: boolean, userId: string | null, endReason: string | null}}
 *   `endReason` says why the last session ended: "signedOut", "expired" or "idle".
 */
export function useSession() {
  return useStore(useServices().session.store);
}

/** Returns `startSession(tokenResponse)`. */
export function useStartSession() {
  return useServices().session.start;
}

/** Returns `endSession(endReason)`, which keeps the user's stored data. */
export function useEndSession() {
  return useServices().session.end;
}

/** Returns `signOut()`, which also deletes the user's outbox and cache. */
export function useSignOut() {
  const endSession = useEndSession();
  const { outbox, storage } = useUserData();

  return async () => {
    // Ending the session first stops every tab from writing to the storage.
    await endSession("signedOut");
    await Promise.allSettled([
      outbox.discardAllItems(),
      localNotifications.dismissAll(),
    ]);
    await storage.destroy();
  };
}

export function useCurrentUserQuery(options) {
  const { userId } = useSession();

  return useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: getCurrentUser,
    enabled: userId !== null,
    meta: { invalidatedBy: ["user:changed"], persistence: "everywhere" },
    ...options,
  });
}

/** Returns the body of `GET /me`, which every signed-in screen can rely on. */
export function useCurrentUser() {
  return useCurrentUserQuery({ refetchOnMount: false }).data;
}
