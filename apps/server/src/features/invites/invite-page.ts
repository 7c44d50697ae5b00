import { LINK_ERROR_STATUS, type Language, type LinkErrorCode } from '@wellness/domain';
import { createMessagePage, type Page } from '../../pages/page-routes.ts';
import type { Translator } from '../../translator.ts';

export function createUnusableInvitePage(translator: Translator, language: Language, errorCode: LinkErrorCode): Page {
  const t = translator.getFixedT(language, 'invite-message');
  return createMessagePage({
    language,
    statusCode: LINK_ERROR_STATUS[errorCode],
    title: t(`linkErrors.${errorCode}.title`),
    body: t(`linkErrors.${errorCode}.body`),
  });
}
