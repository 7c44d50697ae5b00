import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

export function CheckInReadError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['mood', 'common']);
  return (
    <Notice
      kind="error"
      title={t('readFailed.title')}
      message={t('readFailed.message')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
