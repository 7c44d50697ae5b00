import { useMutation } from '@tanstack/react-query';
import { SECOND_MS } from '@wellness/domain';
import { useServices } from '../../data/services-context';
import { useLanguage } from '../../data/values/use-locale';
import { useAuthFlow, type CodeRecipient } from './auth-flow';

export function useSendCode() {
  const { getPublicApiClient, clock } = useServices();
  const [language] = useLanguage();
  return useMutation({
    async mutationFn({ email, region }: CodeRecipient) {
      const body = { email, language };
      const { resendAfterSeconds } = await getPublicApiClient(region).request('POST /v1/auth/code', { body });
      const sentAtMs = clock.getCurrentTime().getTime();
      const resendAtMs = sentAtMs + resendAfterSeconds * SECOND_MS;
      useAuthFlow.setState({ sentCode: { email, region, sentAtMs, resendAtMs }, signUpToken: null });
    },
  });
}
