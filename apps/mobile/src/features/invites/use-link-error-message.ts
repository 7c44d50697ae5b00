import { LINK_ERROR_STATUS, type LinkErrorCode } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';

function isLinkErrorCode(code: string): code is LinkErrorCode {
  return code in LINK_ERROR_STATUS;
}

/** Returns null unless error states that the link can no longer be used. */
export function getLinkErrorCode(error: unknown): LinkErrorCode | null {
  return error instanceof ApiError && isLinkErrorCode(error.code) ? error.code : null;
}

/** useErrorMessage for a submission whose link may have become unusable since its preview. */
export function useLinkErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('invite-message');
  const getErrorMessage = useErrorMessage();
  return (error) => {
    const code = getLinkErrorCode(error);
    if (code === null) return getErrorMessage(error);
    return t('linkErrorMessage', { title: t(`linkErrors.${code}.title`), body: t(`linkErrors.${code}.body`) });
  };
}
