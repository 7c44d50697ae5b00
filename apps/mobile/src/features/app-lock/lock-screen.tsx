import { useMutation } from '@tanstack/react-query';
import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useServices } from '../../data/services-context';
import { useAccountValue } from '../../data/values/use-stored-value';
import { Notice } from '../../ui/notice';
import { useAppLock } from './app-lock-context';
import { LOCK_SETTINGS } from './lock-settings';
import { PinResetFlow } from './pin-reset-flow';
import { PinScreen } from './pin-screen';
import { usePinVerification } from './use-pin-verification';

export function LockScreen() {
  const { t } = useTranslation('app-lock');
  const { biometrics } = useServices();
  const { pinId, pinResetAt } = useAccount();
  const { unlockApp } = useAppLock();
  const [{ biometricPinId }] = useAccountValue(LOCK_SETTINGS);
  const [isResetVisible, setIsResetVisible] = useState(false);
  const pad = usePinVerification();

  // The system prompt covers the help button, so it opens only on a tap.
  const biometricUnlock = useMutation({
    mutationFn: () =>
      biometrics.authenticateUser({ promptMessage: t('biometrics.unlock'), cancelLabel: t('biometrics.usePin') }),
    onSuccess(result) {
      if (result === 'success') unlockApp(pinId);
    },
  });
  const biometricKey = {
    label: t('biometrics.unlock'),
    icon: FingerprintIcon,
    onPress: () => biometricUnlock.mutate(),
  };
  const biometricError = biometricUnlock.isError || biometricUnlock.data === 'failed' ? t('biometrics.failed') : null;

  if (isResetVisible) return <PinResetFlow onClose={() => setIsResetVisible(false)} />;
  return (
    <PinScreen
      title={t('lock.title')}
      message={t('lock.message')}
      notice={pinResetAt !== null && <Notice icon={HourglassIcon} message={t('reset.requested')} />}
      pad={{
        ...pad,
        error: pad.error ?? biometricError,
        extraKey: biometricPinId === pinId ? biometricKey : undefined,
      }}
      link={{ label: t('lock.forgot'), onPress: () => setIsResetVisible(true) }}
    />
  );
}
