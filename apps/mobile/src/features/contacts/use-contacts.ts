import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ContactInput, ContactList } from '@wellness/domain';
import type { ApiClient } from '../../data/api/api-client';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useAccount, useAccountServices } from '../../data/services-context';

const CONTACTS_QUERY_KEY = ['contacts'];

/** The last list stays on the phone, for use offline and after consent is revoked. */
export function useContacts() {
  const { apiClient } = useAccountServices();
  return useCachedQuery({
    queryKey: CONTACTS_QUERY_KEY,
    queryFn: () => apiClient.request('GET /v1/contacts'),
    enabled: useAccount().state === 'active',
  });
}

function useContactListMutation<Input = void>(
  sendRequest: (apiClient: ApiClient, input: Input) => Promise<ContactList>,
) {
  const { apiClient } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(apiClient, input),
    async onSuccess(contactList) {
      await queryClient.cancelQueries({ queryKey: CONTACTS_QUERY_KEY });
      queryClient.setQueryData(CONTACTS_QUERY_KEY, contactList);
    },
  });
}

export function useSaveContact() {
  return useContactListMutation((apiClient, contact: ContactInput & { id: string }) => {
    const { id, name, phoneNumber, language, autoNotify } = contact;
    const body = { name, phoneNumber, language, autoNotify };
    return apiClient.request('PUT /v1/contacts/:contactId', { params: { contactId: id }, body });
  });
}

export function useDeleteContact() {
  return useContactListMutation((apiClient, contactId: string) =>
    apiClient.request('DELETE /v1/contacts/:contactId', { params: { contactId } }),
  );
}

export function useConfirmContacts() {
  return useContactListMutation((apiClient) => apiClient.request('POST /v1/contacts/confirm'));
}
