import { useTranslation } from 'react-i18next';
import type { HealthReadAccess } from '../../ports/health-ports';
import { useHealthProvider } from './use-health-provider';

/** Says why health values cannot be read, with the action that can resolve it. Null when access is not blocked. */
export function useAccessProblem(access: HealthReadAccess | undefined) {
  const { t } = useTranslation('health');
  const { provider, openAction, hasOpenFailed } = useHealthProvider();
  if (access === undefined || access === 'granted') return null;

  const actionByAccess = {
    denied: openAction,
    install_required: { ...openAction, label: t('openStore') },
    unavailable: undefined,
  };
  return {
    title: t(`access.${access}.title`, { provider }),
    // An open sheet covers the toast that reports this failure.
    message: hasOpenFailed ? t('openFailed', { provider }) : t(`access.${access}.message`, { provider }),
    action: actionByAccess[access],
  };
}
