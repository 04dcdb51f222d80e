import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import {
  countUnreadMessages,
  getConversation,
  listConversations,
  listMessages,
  markMessagesRead,
  sendMessage,
} from "#services";
import { pagedQueryOptions } from "#utils";

const conversationKeys = {
  all: ["conversations"],
  list: ["conversations", "list"],
  unreadCount: ["conversations", "unreadCount"],
  detail: (target) => ["conversations", "detail", target],
  messages: (target) => ["messages", target],
};

// No query sets `persistence`: message text may identify a service user.
const CONVERSATION_META = {
  invalidatedBy: [
    "message:created",
    "conversation:read",
    // These change a thread's participants.
    "assessment:changed",
    "booking:changed",
    "booking:responded",
  ],
};

export function useConversationsQuery() {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: conversationKeys.list,
    queryFn: ({ pageParam }) => listConversations({ cursor: pageParam }),
    meta: CONVERSATION_META,
  });
}

export function useUnreadMessageCountQuery() {
  return useQuery({
    queryKey: conversationKeys.unreadCount,
    queryFn: countUnreadMessages,
    select: ({ unreadCount }) => unreadCount,
    meta: CONVERSATION_META,
  });
}

export function useConversationQuery(target) {
  return useQuery({
    queryKey: conversationKeys.detail(target),
    queryFn: () => getConversation(target),
    meta: CONVERSATION_META,
  });
}

export function useMessagesQuery(target) {
  return useInfiniteQuery({
    ...pagedQueryOptions,
    queryKey: conversationKeys.messages(target),
    queryFn: ({ pageParam }) => listMessages(target, { cursor: pageParam }),
    meta: { invalidatedBy: ["message:created"] },
  });
}

export function useSendMessageMutation(target) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (text) => sendMessage(target, text),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: conversationKeys.all });
      return queryClient.invalidateQueries({
        queryKey: conversationKeys.messages(target),
      });
    },
  });
}

export function useMarkMessagesReadMutation(target) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sequence) => markMessagesRead(target, sequence),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: conversationKeys.all }),
  });
}
