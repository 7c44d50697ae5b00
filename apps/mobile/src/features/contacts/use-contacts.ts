import type { ContactInput } from '@wellness/domain';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useQueryDataMutation } from '../../data/api/use-query-data-mutation';
import { useAccount, useAccountServices } from '../../data/services-context';
import { CONTACTS_QUERY_KEY } from './contacts-cache';

/** The last list stays on the phone, for use offline and after consent is revoked. */
export function useContacts() {
  const { apiClient } = useAccountServices();
  return useCachedQuery({
    queryKey: CONTACTS_QUERY_KEY,
    queryFn: () => apiClient.request('GET /v1/contacts'),
    enabled: useAccount().state === 'active',
  });
}

export function useSaveContact() {
  return useQueryDataMutation(CONTACTS_QUERY_KEY, (apiClient, contact: ContactInput & { id: string }) => {
    const { id, name, phoneNumber, language, autoNotify } = contact;
    const body = { name, phoneNumber, language, autoNotify };
    return apiClient.request('PUT /v1/contacts/:contactId', { params: { contactId: id }, body });
  });
}

export function useDeleteContact() {
  return useQueryDataMutation(CONTACTS_QUERY_KEY, (apiClient, contactId: string) =>
    apiClient.request('DELETE /v1/contacts/:contactId', { params: { contactId } }),
  );
}

export function useConfirmContacts() {
  return useQueryDataMutation(CONTACTS_QUERY_KEY, (apiClient) => apiClient.request('POST /v1/contacts/confirm'));
}
