import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useAccountServices } from '../../data/services-context';
import { CONTACTS_QUERY_KEY } from '../contacts/contacts-cache';

const PARENT_LINK_QUERY_KEY = ['parent-link'];

export function useParentLink() {
  const { apiClient } = useAccountServices();
  return useCachedQuery({ queryKey: PARENT_LINK_QUERY_KEY, queryFn: () => apiClient.request('GET /v1/parent-link') });
}

function useRefetchLinkAndContacts() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [PARENT_LINK_QUERY_KEY, CONTACTS_QUERY_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
}

export function useAcceptContactOffer() {
  const { apiClient } = useAccountServices();
  return useMutation({
    mutationFn: () => apiClient.request('POST /v1/parent-link/contact'),
    onSuccess: useRefetchLinkAndContacts(),
  });
}

export function useResolveFormerParentContact() {
  const { apiClient } = useAccountServices();
  return useMutation({
    mutationFn: (body: { shouldKeep: boolean }) => apiClient.request('POST /v1/parent-link/former-contact', { body }),
    onSuccess: useRefetchLinkAndContacts(),
  });
}
