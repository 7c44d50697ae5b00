import { useTranslation } from 'react-i18next';
import { NAMESPACES } from '../../i18n/create-i18n';
import { ApiError } from './api-error';

/** Returns a function that translates an ApiError by its `errors.<code>` key, in whichever namespace defines it. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('common');
  return (error) => {
    const defaultValue = t('errors.unknown');
    return error instanceof ApiError ? t(`errors.${error.code}`, { ns: NAMESPACES, defaultValue }) : defaultValue;
  };
}
