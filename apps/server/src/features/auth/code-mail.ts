import type { Language } from '@wellness/domain';
import { renderMail } from '../../mail/render-mail.ts';
import type { ServerContext } from '../../server-context.ts';
import { CODE_LIFETIME_MINUTES, sendEmailCode, type EmailCodeRequest } from './email-codes.ts';

interface CodeMailText {
  language: Language;
  subject: string;
  /** What the code is for and where to enter it. */
  reason: string;
}

export function sendCodeMail(
  context: ServerContext,
  request: EmailCodeRequest,
  { language, subject, reason }: CodeMailText,
): Promise<void> {
  const t = context.translator.getFixedT(language, 'auth');
  return sendEmailCode(context, request, (code) =>
    renderMail(context.translator, {
      to: request.email,
      language,
      subject,
      heading: t('codeMail.heading'),
      paragraphs: [reason, t('codeMail.lifetime', { minuteCount: CODE_LIFETIME_MINUTES })],
      code,
      closingParagraphs: [t('codeMail.keepPrivate'), t('codeMail.notRequested')],
    }),
  );
}
