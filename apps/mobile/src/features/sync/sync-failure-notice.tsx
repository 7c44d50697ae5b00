import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ApiError } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccountServices } from '../../data/services-context';
import { Notice } from '../../ui/notice';

/** Says why the last sync failed. Renders nothing after a successful one. */
export function SyncFailureNotice() {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  const errorCode = useStore(useAccountServices().syncEngine.activity, (activity) => activity.errorCode);
  if (errorCode === null) return null;
  if (errorCode === 'network_unavailable') return <Notice icon={CloudSlashIcon} message={t('offline')} />;
  if (errorCode === 'device_error') return <Notice kind="error" message={t('deviceError')} />;
  return <Notice kind="error" message={getErrorMessage(new ApiError(errorCode, 'The last sync failed'))} />;
}
