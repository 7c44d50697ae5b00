import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { parseLinkToken, type ConsentAnswer, type ConsentLinkPreview, type Region } from '@wellness/domain';
import { useServices } from '../../data/services-context';
import { CHILDREN_QUERY_KEY } from '../parents/use-children';

// Both hooks use the public client: the parent may be holding the phone on which the child is signed in.

export function useConsentLinkPreview(token: string) {
  const { getPublicApiClient } = useServices();
  return useQuery({
    queryKey: ['consent-link', token],
    // A refetch after the answer would replace its confirmation with "already answered".
    staleTime: 'static',
    gcTime: 0,
    async queryFn(): Promise<ConsentLinkPreview> {
      const region = parseLinkToken(token)?.region;
      if (region === undefined) return { errorCode: 'link_invalid', language: null };
      return getPublicApiClient(region).request('GET /v1/consent-links/:token', { params: { token } });
    },
  });
}

export function useAnswerConsentLink(token: string, region: Region) {
  const { getPublicApiClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ConsentAnswer) =>
      getPublicApiClient(region).request('POST /v1/consent-links/:token', { params: { token }, body }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: CHILDREN_QUERY_KEY }),
  });
}
