import { useTranslation } from 'react-i18next';
import { showToast } from '../../ui/toast';

/** Returns a function that runs a synchronous storage write. If write throws, it shows an error and returns false. */
export function useLocalWrite(): (write: () => unknown) => boolean {
  const { t } = useTranslation('exercises');
  return (write) => {
    try {
      write();
      return true;
    } catch {
      showToast({ kind: 'error', message: t('saveFailed') });
      return false;
    }
  };
}
