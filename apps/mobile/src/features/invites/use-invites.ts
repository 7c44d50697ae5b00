import { useQuery } from '@tanstack/react-query';
import { parseLinkToken, type InviteInput, type InvitePreview } from '@wellness/domain';
import type { ApiClient } from '../../data/api/api-client';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useQueryDataMutation } from '../../data/api/use-query-data-mutation';
import { useAccountServices, useServices } from '../../data/services-context';

const INVITES_QUERY_KEY = ['invites'];

export function useInvites() {
  const { apiClient } = useAccountServices();
  return useCachedQuery({ queryKey: INVITES_QUERY_KEY, queryFn: () => apiClient.request('GET /v1/invites') });
}

export function useCreateInvite() {
  return useQueryDataMutation(INVITES_QUERY_KEY, (apiClient, body: InviteInput) =>
    apiClient.request('POST /v1/invites', { body }),
  );
}

export function useRevokeInvite() {
  return useQueryDataMutation(INVITES_QUERY_KEY, (apiClient, inviteId: string) =>
    apiClient.request('DELETE /v1/invites/:inviteId', { params: { inviteId } }),
  );
}

/** Asks the region that issued token, without the session of whoever is signed in on this phone. */
export function useInvitePreview<Details>(
  kind: 'note' | 'join',
  token: string,
  fetchPreview: (apiClient: ApiClient) => Promise<InvitePreview<Details>>,
) {
  const { getPublicApiClient } = useServices();
  return useQuery({
    queryKey: ['invite-link', kind, token],
    // A refetch after the submission would replace its confirmation with "has been used".
    staleTime: 'static',
    gcTime: 0,
    async queryFn(): Promise<InvitePreview<Details>> {
      const region = parseLinkToken(token)?.region;
      return region ? fetchPreview(getPublicApiClient(region)) : { errorCode: 'link_invalid', language: null };
    },
  });
}
