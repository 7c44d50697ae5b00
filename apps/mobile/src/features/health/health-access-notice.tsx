import { useTranslation } from 'react-i18next';
import type { HealthReadAccess } from '../../ports/health-ports';
import type { ButtonProps } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useHealthProvider } from './use-health-provider';

interface HealthAccessNoticeProps {
  access: Exclude<HealthReadAccess, 'granted'>;
  /** Replaces the action that opens the health app. */
  action?: ButtonProps;
  isAnnounced?: boolean;
}

export function HealthAccessNotice({ access, action, isAnnounced }: HealthAccessNoticeProps) {
  const { t } = useTranslation('health');
  const { provider, openAction, hasOpenFailed } = useHealthProvider();
  const actionByAccess = {
    denied: openAction,
    install_required: { ...openAction, label: t('openStore') },
    unavailable: undefined,
  };
  return (
    <Notice
      title={t(`access.${access}.title`, { provider })}
      // An open sheet covers the toast that reports this failure.
      message={hasOpenFailed ? t('openFailed', { provider }) : t(`access.${access}.message`, { provider })}
      action={action ?? actionByAccess[access]}
      isAnnounced={isAnnounced}
    />
  );
}
