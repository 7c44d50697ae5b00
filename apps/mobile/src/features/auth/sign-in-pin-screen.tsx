import { useMutation } from '@tanstack/react-query';
import type { PinChallenge, Region } from '@wellness/domain';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useServices } from '../../data/services-context';
import { navigateBack } from '../../ui/navigate-back';
import { useAppLock } from '../app-lock/app-lock-context';
import { PinResetStatus } from '../app-lock/pin-reset-status';
import { PinScreen } from '../app-lock/pin-screen';
import { storePinVerifier } from '../app-lock/verify-pin';
import { useAuthFlow } from './auth-flow';
import { useOpenSession } from './use-open-session';

function PinStep({ pinToken, pinResetAt, region }: PinChallenge & { region: Region }) {
  const { t } = useTranslation('app-lock');
  const getErrorMessage = useErrorMessage();
  const { getPublicApiClient, deviceSystem, sessionManager, fileCipher } = useServices();
  const { unlockApp, setIsPinOffered } = useAppLock();
  const openSession = useOpenSession();
  const [isResetVisible, setIsResetVisible] = useState(false);

  const signIn = useMutation({
    async mutationFn(pin: string) {
      const body = { pinToken, pin, deviceName: deviceSystem.getDeviceName() };
      const session = await getPublicApiClient(region).request('POST /v1/auth/pin', { body });
      unlockApp(session.account.pinId);
      await openSession(session);
      const state = sessionManager.store.getState();
      if (state.status !== 'signed_in') return;
      await storePinVerifier({ accountValues: state.accountServices.accountValues, fileCipher }, session.account, pin);
    },
  });

  const reset = useMutation({
    async mutationFn() {
      const body = { pinToken, deviceName: deviceSystem.getDeviceName() };
      const result = await getPublicApiClient(region).request('POST /v1/auth/pin-reset', { body });
      if (result.status === 'pin_required') return useAuthFlow.setState({ pinChallenge: result });
      setIsPinOffered(true);
      await openSession(result);
    },
  });

  const tokenError = [signIn.error, reset.error].find((error) => hasErrorCode(error, 'pin_token_invalid'));
  if (isResetVisible && !tokenError) {
    return (
      <PinResetStatus
        pinResetAt={pinResetAt}
        isPending={reset.isPending}
        error={reset.error}
        onContinue={() => reset.mutate()}
        onBack={() => setIsResetVisible(false)}
      />
    );
  }

  const error = tokenError ?? signIn.error;
  return (
    <PinScreen
      title={t('signIn.title')}
      message={t('signIn.message')}
      onBack={navigateBack}
      pad={{
        onComplete: signIn.mutate,
        error: error && getErrorMessage(error),
        isPending: signIn.isPending,
        isBlocked: Boolean(tokenError),
      }}
      link={
        tokenError
          ? { label: t('signIn.restart'), onPress: navigateBack }
          : { label: t('lock.forgot'), onPress: () => setIsResetVisible(true) }
      }
    />
  );
}

export function SignInPinScreen() {
  const { pinChallenge, sentCode } = useAuthFlow();
  if (pinChallenge === null || sentCode === null) return <Redirect href="/sign-in" />;
  return <PinStep {...pinChallenge} region={sentCode.region} />;
}
