import { useMutation } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount, useAccountServices, useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { useAccountValue } from '../../data/values/use-stored-value';
import { useAppLock } from './app-lock-context';
import type { PinPadProps } from './pin-pad';
import { getRemainingDelayMs, PIN_STATE, verifyPin } from './verify-pin';

/** Returns the props of a PinPad that verifies the signed-in account's PIN. The right PIN also unlocks the app. */
export function usePinVerification(onVerified?: (pin: string) => void): PinPadProps {
  const { t } = useTranslation('app-lock');
  const getErrorMessage = useErrorMessage();
  const { clock, fileCipher, sessionManager } = useServices();
  const { accountValues, apiClient } = useAccountServices();
  const account = useAccount();
  const { unlockApp } = useAppLock();
  const [pinState] = useAccountValue(PIN_STATE);
  const remainingDelayMs = getRemainingDelayMs(pinState, useCurrentTime(SECOND_MS));

  const { mutate, isPending, error } = useMutation({
    async mutationFn(pin: string) {
      const verifiedAccount = await verifyPin({ accountValues, apiClient, clock, fileCipher }, account, pin);
      unlockApp(verifiedAccount.pinId);
      if (verifiedAccount !== account) await sessionManager.saveAccount(verifiedAccount);
    },
  });

  function getErrorText(): string | null {
    if (remainingDelayMs > 0) return t('pad.delay', { count: Math.ceil(remainingDelayMs / MINUTE_MS) });
    if (hasErrorCode(error, 'network_unavailable')) return t('pad.connectionRequired');
    return error && getErrorMessage(error);
  }

  return {
    onComplete: (pin) => mutate(pin, { onSuccess: () => onVerified?.(pin) }),
    error: getErrorText(),
    isPending,
    isBlocked: remainingDelayMs > 0 && !isPending,
  };
}
