import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/services-context';
import { Notice } from '../../../ui/notice';
import type { NotificationFailure } from './use-exercise-notifications';

export function NotificationNotice({ failure }: { failure: NotificationFailure }) {
  const { t } = useTranslation(['exercises', 'common']);
  const { deviceSystem } = useServices();
  if (failure === null) return null;
  if (failure === 'failed') return <Notice kind="error" message={t('notifications.failed')} />;
  return (
    <Notice
      isAnnounced
      icon={BellSlashIcon}
      message={t('notifications.denied')}
      action={{ label: t('common:actions.openSettings'), onPress: () => void deviceSystem.openAppSettings() }}
    />
  );
}
