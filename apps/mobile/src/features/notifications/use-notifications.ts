import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { NotificationItem, NotificationKind } from '@wellness/domain';
import { useEffect } from 'react';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useAccountServices } from '../../data/services-context';

const NOTIFICATIONS_QUERY_KEY = ['notifications'];

/** Fetched on mount, on foreground, on reconnection and by pull-to-refresh. */
export function useNotifications() {
  const { apiClient } = useAccountServices();
  return useCachedQuery({
    queryKey: NOTIFICATIONS_QUERY_KEY,
    queryFn: async () => (await apiClient.request('GET /v1/notifications')).items,
  });
}

/** Removes the items at once. If the request fails, they return with the next fetch. */
export function useMarkNotificationsRead() {
  const { apiClient } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (itemIds: string[]) => apiClient.request('POST /v1/notifications/read', { body: { itemIds } }),
    async onMutate(itemIds) {
      await queryClient.cancelQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
      queryClient.setQueryData<NotificationItem[]>(NOTIFICATIONS_QUERY_KEY, (items) =>
        items?.filter(({ id }) => !itemIds.includes(id)),
      );
    },
  });
}

/** For a screen that shows what the items of kind announce, however the user reached it. subjectId narrows them. */
export function useClearNotifications(kind: NotificationKind, subjectId?: string): void {
  const { data: items } = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  useEffect(() => {
    const itemIds = (items ?? [])
      .filter((item) => item.kind === kind && (subjectId === undefined || item.subjectId === subjectId))
      .map(({ id }) => id);
    if (itemIds.length > 0) markRead(itemIds);
  }, [items, kind, subjectId, markRead]);
}
