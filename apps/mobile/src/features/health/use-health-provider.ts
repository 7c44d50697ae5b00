import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { showToast } from '../../ui/toast';

/** The translated name of the phone's health app, and an action that opens it. */
export function useHealthProvider() {
  const { t } = useTranslation('health');
  const { healthStore } = useServices();
  const provider = t(`providers.${healthStore.provider}`);
  const { mutate: openProviderApp, isError: hasOpenFailed } = useMutation({
    mutationFn: () => healthStore.openProviderApp(),
    onError: () => showToast({ kind: 'error', message: t('openFailed', { provider }) }),
  });
  const openAction = { label: t('openProvider', { provider }), onPress: () => openProviderApp() };
  return { provider, openAction, hasOpenFailed };
}
