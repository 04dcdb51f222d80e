import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from "#services";
import { pagedQueryOptions } from "#utils";

import { useOpenPath } from "../shell";

const notificationKeys = {
  all: ["notifications"],
  list: ["notifications", "list"],
  unreadCount: ["notifications", "unreadCount"],
};

const meta = {
  invalidatedBy: ["notification:created", "notification:read"],
  persistence: "phone",
};

export function useNotificationsQuery() {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: notificationKeys.list,
    queryFn: ({ pageParam }) => listNotifications({ cursor: pageParam }),
    meta,
  });
}

export function useUnreadNotificationCount() {
  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: countUnreadNotifications,
    meta,
  });
  return data?.count ?? 0;
}

function useNotificationMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
  });
}

export function useMarkAllNotificationsReadMutation() {
  return useNotificationMutation(markAllNotificationsRead);
}

/** Returns a function that opens a notification's target and marks it read. */
export function useOpenNotification() {
  const openPath = useOpenPath();
  const { mutate: markRead } = useNotificationMutation(markNotificationRead);

  return ({ id, read, targetPath }) => {
    if (!read) markRead(id);
    openPath(targetPath);
  };
}
