import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { Switch } from '../../ui/switch';
import { showToast } from '../../ui/toast';
import { useIsInCrisisWindow } from '../crisis/use-crisis-window';
import { useEntitlements } from '../premium/use-entitlements';
import { HEALTH_ICONS } from './health-icons';
import { HealthPremiumSheet } from './health-premium-sheet';
import { HealthSetupSheet } from './health-setup-sheet';
import { useHealthProvider } from './use-health-provider';
import { useHealthSync } from './use-health-sync';

/** On Free the sync row leads to a Premium prompt, so a crisis window hides it unless there is something to turn off. */
export function useHealthRowVisibility() {
  const { isSyncOn, hasPremium } = useHealthSync();
  const isInCrisisWindow = useIsInCrisisWindow();
  return { hasHealthSyncRow: hasPremium || isSyncOn || !isInCrisisWindow, hasMindfulMinutesRow: isSyncOn };
}

export function HealthSyncRow() {
  const { t } = useTranslation('health');
  const { hasPremium, isLoading } = useEntitlements();
  const { isSyncOn, changeMode } = useHealthSync();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const HealthSheet = hasPremium ? HealthSetupSheet : HealthPremiumSheet;
  return (
    <>
      <Switch
        icon={HEALTH_ICONS.heart}
        tint="grounding"
        label={t('sync.label')}
        description={isSyncOn && !hasPremium ? t('sync.paused') : undefined}
        value={isSyncOn}
        disabled={isLoading}
        onChange={(isOn) => (isOn ? setIsSheetVisible(true) : changeMode('off'))}
      />
      <HealthSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

export function MindfulMinutesRow() {
  const { t } = useTranslation('health');
  const { healthStore } = useServices();
  const { provider, openAction } = useHealthProvider();
  const { mode, changeMode } = useHealthSync();
  const { mutate: requestWriteAccess, isPending } = useMutation({
    mutationFn: () => healthStore.requestWriteAccess(),
    onSuccess(access) {
      if (access === 'granted') changeMode('read_write');
      else showToast({ kind: 'info', message: t('mindful.denied', { provider }), action: openAction });
    },
    onError: () => showToast({ kind: 'error', message: t('readFailed.message', { provider }) }),
  });
  return (
    <Switch
      icon={HEALTH_ICONS.mindful}
      tint="breathing"
      label={t('mindful.label')}
      description={t('mindful.description', { provider })}
      value={mode === 'read_write'}
      disabled={isPending}
      onChange={(isOn) => (isOn ? requestWriteAccess() : changeMode('read'))}
    />
  );
}
