import type { QueryClient } from '@tanstack/react-query';
import type { ContactList } from '@wellness/domain';

export const CONTACTS_QUERY_KEY = ['contacts'];

/** Applies a pause that the server has just recorded, without relying on a second request to succeed. */
export function markAlertsPaused(queryClient: QueryClient): void {
  queryClient.setQueryData<ContactList>(CONTACTS_QUERY_KEY, (list) => list && { ...list, areAlertsPaused: true });
  // This also cancels a fetch that started before the pause.
  void queryClient.invalidateQueries({ queryKey: CONTACTS_QUERY_KEY });
}
