import { useMutation } from '@tanstack/react-query';
import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount } from '../../data/services-context';
import { useAccountValue } from '../../data/values/use-stored-value';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Segments } from '../../ui/segments';
import { Switch } from '../../ui/switch';
import { ListSection } from '../account/list-section';
import { LOCK_SETTINGS, type LockSettings } from './lock-settings';
import { useHasBiometrics } from './use-has-biometrics';
import { usePinConfirmation } from './use-pin-confirmation';

const TIMEOUT_MINUTES_OPTIONS = [0, 1, 5];

/** Unless isPinConfirmed, a change that weakens the lock asks for the PIN. */
export function LockOptions({ isPinConfirmed = false }: { isPinConfirmed?: boolean }) {
  const { t } = useTranslation('app-lock');
  const getErrorMessage = useErrorMessage();
  const { role, pinId } = useAccount();
  const hasBiometrics = useHasBiometrics();
  const [settings, setSettings] = useAccountValue(LOCK_SETTINGS);
  const { confirmWithPin, pinSheet } = usePinConfirmation();
  const { mutate: saveSettings, error } = useMutation({
    mutationFn: (changes: Partial<LockSettings>) => Promise.resolve(setSettings({ ...settings, ...changes })),
  });

  function changeSettings(changes: Partial<LockSettings>, isWeaker: boolean): void {
    if (isPinConfirmed || !isWeaker) saveSettings(changes);
    else confirmWithPin({ message: t('options.confirm'), onConfirm: () => saveSettings(changes) });
  }

  return (
    <>
      <ListSection title={t('overview.thisPhone')}>
        {role === 'youth' && (
          <Switch
            label={t('options.personalHelp')}
            description={t('options.personalHelpDescription')}
            icon={LifebuoyIcon}
            tint="cbt"
            value={settings.isPersonalHelpEnabled}
            onChange={(isEnabled) => changeSettings({ isPersonalHelpEnabled: isEnabled }, isEnabled)}
          />
        )}
        <Switch
          label={t('options.biometrics')}
          description={t(hasBiometrics ? 'options.biometricsDescription' : 'options.biometricsUnavailable')}
          icon={FingerprintIcon}
          tint="relaxation"
          disabled={!hasBiometrics && settings.biometricPinId !== pinId}
          value={settings.biometricPinId === pinId}
          onChange={(isEnabled) => changeSettings({ biometricPinId: isEnabled ? pinId : null }, isEnabled)}
        />
      </ListSection>
      <Column>
        <SectionHeader variant="caption" title={t('options.timeout')} />
        <Segments
          label={t('options.timeout')}
          options={TIMEOUT_MINUTES_OPTIONS.map((count) => ({
            value: count,
            label: count === 0 ? t('options.immediately') : t('options.minutes', { count }),
          }))}
          value={settings.timeoutMinutes}
          onChange={(timeoutMinutes) => changeSettings({ timeoutMinutes }, timeoutMinutes > settings.timeoutMinutes)}
        />
      </Column>
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      {pinSheet}
    </>
  );
}
