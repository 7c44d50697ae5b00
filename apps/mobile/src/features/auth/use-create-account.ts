import { useMutation } from '@tanstack/react-query';
import { DATA_CONSENT_VERSION, getRegion } from '@wellness/domain';
import { hasErrorCode } from '../../data/api/api-error';
import { useServices } from '../../data/services-context';
import { useLanguage } from '../../data/values/use-locale';
import { useAppLock } from '../app-lock/app-lock-context';
import { useAuthFlow } from './auth-flow';
import type { EnteredProfile } from './profile-form';

/** Creates the account and signs in. The caller has obtained the user's data consent. */
export function useCreateAccount() {
  const { getPublicApiClient, sessionManager, deviceSystem, clock } = useServices();
  const [language] = useLanguage();
  const { setIsPinOffered } = useAppLock();
  return useMutation({
    async mutationFn({ profile, signUpToken }: { profile: EnteredProfile; signUpToken: string }) {
      const session = await getPublicApiClient(getRegion(profile.countryCode)).request('POST /v1/auth/sign-up', {
        body: {
          signUpToken,
          profile: { ...profile, role: useAuthFlow.getState().role, language, timeZone: clock.getTimeZone() },
          dataConsentVersion: DATA_CONSENT_VERSION,
          deviceName: deviceSystem.getDeviceName(),
        },
      });
      setIsPinOffered(session.account.role === 'youth');
      await sessionManager.signIn(session);
    },
    onError(error) {
      if (hasErrorCode(error, 'sign_up_token_invalid')) useAuthFlow.setState({ signUpToken: null });
    },
  });
}
