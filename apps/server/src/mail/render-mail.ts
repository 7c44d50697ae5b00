import { APP_NAME, type Language } from '@wellness/domain';
import type { MailMessage } from '../ports/mailer.ts';
import { renderTemplate } from '../render-template.ts';
import type { Translator } from '../translator.ts';

/** Every string is plain text. The layout shows them in the order of these fields. */
interface MailContent {
  to: string;
  language: Language;
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  action?: { label: string; url: string };
  closingParagraphs?: string[];
}

export function renderMail(translator: Translator, content: MailContent): MailMessage {
  const { to, language, subject, heading, paragraphs, code, action, closingParagraphs = [] } = content;
  const footer = translator.getFixedT(language, 'common')('mail.footer');
  const actionText = action && `${action.label}\n${action.url}`;
  return {
    to,
    subject,
    text: [heading, ...paragraphs, code, actionText, ...closingParagraphs, footer].filter(Boolean).join('\n\n'),
    html: renderTemplate('mail/layout', { ...content, closingParagraphs, footer, appName: APP_NAME }),
  };
}
