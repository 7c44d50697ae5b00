import { LINK_ERROR_STATUS, type LinkErrorCode } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';

function isLinkErrorCode(code: string): code is LinkErrorCode {
  return code in LINK_ERROR_STATUS;
}

/** useErrorMessage for a submission whose link may have become unusable since its preview. */
export function useLinkErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('invite-message');
  const getErrorMessage = useErrorMessage();
  return (error) =>
    error instanceof ApiError && isLinkErrorCode(error.code)
      ? t('linkErrorMessage', { title: t(`linkErrors.${error.code}.title`), body: t(`linkErrors.${error.code}.body`) })
      : getErrorMessage(error);
}
