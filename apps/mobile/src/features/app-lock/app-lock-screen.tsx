import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { LockKeyOpenIcon } from 'phosphor-react-native/src/icons/LockKeyOpen';
import { PasswordIcon } from 'phosphor-react-native/src/icons/Password';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount } from '../../data/services-context';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { ListSection } from '../account/list-section';
import { useAppLock } from './app-lock-context';
import { LockOptions } from './lock-options';
import { NewPinEntry } from './new-pin-entry';
import { PinSetup } from './pin-setup';
import { usePinConfirmation } from './use-pin-confirmation';
import { useReplacePin } from './use-replace-pin';

function LockOverview() {
  const { t } = useTranslation('app-lock');
  const getErrorMessage = useErrorMessage();
  const { lockApp } = useAppLock();
  const { confirmWithPin, pinSheet } = usePinConfirmation();
  const { mutateAsync: replacePin, isPending } = useReplacePin();
  const [pinToChange, setPinToChange] = useState<string | null>(null);

  function removePin(pin: string | null): void {
    replacePin({ pin, newPin: null }).then(
      () => showToast({ message: t('overview.removed') }),
      (error: unknown) => showToast({ kind: 'error', message: getErrorMessage(error) }),
    );
  }

  function handlePinChanged(): void {
    setPinToChange(null);
    showToast({ message: t('overview.changed') });
  }

  if (pinToChange !== null) {
    return <NewPinEntry currentPin={pinToChange} onSaved={handlePinChanged} onBack={() => setPinToChange(null)} />;
  }
  return (
    <Screen title={t('title')} footer={<Button label={t('overview.lockNow')} icon={LockKeyIcon} onPress={lockApp} />}>
      <Notice kind="success" icon={LockKeyIcon} message={t('overview.status')} />
      <LockOptions />
      <ListSection title={t('overview.pin')}>
        <ListRow
          title={t('overview.change')}
          icon={PasswordIcon}
          tint="study"
          onPress={() => confirmWithPin({ message: t('overview.changeMessage'), onConfirm: setPinToChange })}
        />
        <ListRow
          title={t('overview.remove')}
          icon={LockKeyOpenIcon}
          tint="grounding"
          disabled={isPending}
          onPress={() =>
            confirmWithPin({ title: t('overview.remove'), message: t('overview.removeMessage'), onConfirm: removePin })
          }
        />
      </ListSection>
      {pinSheet}
    </Screen>
  );
}

export function AppLockScreen() {
  const hasPin = useAccount().pinId !== null;
  // Set-up continues for one step after the PIN is saved.
  const [isSettingUp, setIsSettingUp] = useState(false);
  if (!hasPin && !isSettingUp) setIsSettingUp(true);
  return isSettingUp ? <PinSetup onDone={() => setIsSettingUp(false)} /> : <LockOverview />;
}
