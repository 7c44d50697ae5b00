import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useServices } from '../../data/services-context';
import { useAuthFlow, type CodeRecipient } from './auth-flow';
import { useCreateAccount } from './use-create-account';
import { useOpenSession } from './use-open-session';

/** Signs in, creates the account during sign-up, or opens the screen for an address without an account. */
export function useSubmitCode({ email, region }: CodeRecipient) {
  const { getPublicApiClient, deviceSystem } = useServices();
  const openSession = useOpenSession();
  const { mutateAsync: createAccount } = useCreateAccount();
  const { profile, hasDataConsent, signUpToken: storedSignUpToken } = useAuthFlow();

  /** Resolves to the sign-up token when email has no account, and otherwise to null. */
  async function verifyCode(code: string): Promise<string | null> {
    const body = { email, code, deviceName: deviceSystem.getDeviceName() };
    const result = await getPublicApiClient(region).request('POST /v1/auth/sign-in', { body });
    if (result.status === 'no_account') {
      useAuthFlow.setState({ signUpToken: result.signUpToken });
      return result.signUpToken;
    }
    if (result.status === 'pin_required') {
      useAuthFlow.setState({ pinChallenge: result });
      router.replace('/sign-in-pin');
    } else {
      await openSession(result);
    }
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
