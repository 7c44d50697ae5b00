import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { useLanguage } from '../../data/values/use-locale';
import { showToast } from '../../ui/toast';
import { useHotlineCountryChoice } from '../hotlines/use-hotlines';
import { useAuthFlow, type CodeRecipient } from './auth-flow';
import { useCreateAccount } from './use-create-account';

/** Signs in, creates the account during sign-up, or opens the screen for an address without an account. */
export function useSubmitCode({ email, region }: CodeRecipient) {
  const { t } = useTranslation('auth');
  const { getPublicApiClient, sessionManager, deviceSystem } = useServices();
  const [, setLanguage] = useLanguage();
  const { onChange: selectHotlineCountry } = useHotlineCountryChoice();
  const { mutateAsync: createAccount } = useCreateAccount();
  const { profile, hasDataConsent, signUpToken: storedSignUpToken } = useAuthFlow();

  /** Resolves to null after signing in, or to the sign-up token when email has no account. */
  async function verifyCode(code: string): Promise<string | null> {
    const body = { email, code, deviceName: deviceSystem.getDeviceName() };
    const result = await getPublicApiClient(region).request('POST /v1/auth/sign-in', { body });
    if (result.status === 'no_account') {
      useAuthFlow.setState({ signUpToken: result.signUpToken });
      return result.signUpToken;
    }
    setLanguage(result.account.language);
    selectHotlineCountry(result.account.countryCode);
    await sessionManager.signIn(result);
    if (hasDataConsent) showToast({ kind: 'info', message: t('code.existingAccount') });
    return null;
  }

  return useMutation({
    async mutationFn(code: string) {
      // A code works once, so a retry after a failed sign-up request reuses the token.
      const signUpToken = storedSignUpToken ?? (await verifyCode(code));
      if (signUpToken === null) return;
      if (profile !== null && hasDataConsent) await createAccount({ profile, signUpToken });
      else router.replace('/no-account');
    },
  });
}
