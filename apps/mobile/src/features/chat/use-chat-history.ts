import type { ChatHistoryPage, ChatMessageUpdate, ChatReportReason } from '@wellness/domain';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useAccountServices } from '../../data/services-context';
import { useIsScreenVisible } from '../../ui/screen-visibility';

type Cursor = string | undefined;
type History = InfiniteData<ChatHistoryPage, Cursor>;

const HISTORY_QUERY_KEY = ['chat-history'];

function flattenHistory({ pages }: History) {
  return { messages: pages.flatMap((page) => page.messages), quota: pages[0]?.quota ?? null };
}

/** Loads again whenever the tab opens, which brings in messages from the user's other devices. */
export function useChatHistory() {
  const { apiClient } = useAccountServices();
  return useInfiniteQuery({
    queryKey: HISTORY_QUERY_KEY,
    enabled: useIsScreenVisible(),
    initialPageParam: undefined as Cursor,
    queryFn: ({ pageParam }) => apiClient.request('GET /v1/chat/messages', { query: { beforeId: pageParam } }),
    getNextPageParam: (page) => (page.hasOlderMessages ? page.messages.at(-1)?.id : undefined),
    select: flattenHistory,
  });
}

function updateHistory(queryClient: QueryClient, getHistory: (history?: History) => History): void {
  // A request that started before this change would overwrite it.
  void queryClient.cancelQueries({ queryKey: HISTORY_QUERY_KEY });
  queryClient.setQueryData<History>(HISTORY_QUERY_KEY, getHistory);
}

export function applyMessageUpdate(queryClient: QueryClient, { message, quota }: ChatMessageUpdate): void {
  const unloadedHistory: History = {
    pages: [{ messages: [], hasOlderMessages: true, quota }],
    pageParams: [undefined],
  };
  updateHistory(queryClient, ({ pages, pageParams } = unloadedHistory) => {
    const isNew = !pages.some((page) => page.messages.some(({ id }) => id === message.id));
    const updatedPages = pages.map((page, index) => {
      const messages = page.messages.map((item) => (item.id === message.id ? message : item));
      return { ...page, quota, messages: isNew && index === 0 ? [message, ...messages] : messages };
    });
    return { pages: updatedPages, pageParams };
  });
}

export function useDeleteChatHistory() {
  const { apiClient } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.request('DELETE /v1/chat/messages'),
    onSuccess: () =>
      updateHistory(queryClient, (history) => ({
        pages: [{ messages: [], hasOlderMessages: false, quota: history?.pages[0]?.quota ?? null }],
        pageParams: [undefined],
      })),
  });
}

export function useReportReply(messageId: string) {
  const { apiClient } = useAccountServices();
  return useMutation({
    mutationFn: (reason: ChatReportReason) =>
      apiClient.request('PUT /v1/chat/messages/:messageId/report', { params: { messageId }, body: { reason } }),
  });
}
