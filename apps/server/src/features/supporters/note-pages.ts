import {
  appendNoteOpening,
  LINK_ERROR_STATUS,
  SUPPORTER_NOTE_OPENINGS,
  type ErrorCode,
  type Language,
} from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { prepareErrorReply } from '../../http/error-handler.ts';
import { languageSchema } from '../../http/schemas.ts';
import { getPageLanguage } from '../../pages/page-languages.ts';
import { createMessagePage, registerPageRoute, type Page } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';
import type { Translator } from '../../translator.ts';
import { displayNameSchema } from '../account/account-schemas.ts';
import { createUnusableInvitePage } from '../invites/invite-page.ts';
import { linkParamsSchema } from '../links/link-tokens.ts';
import { previewNoteLink, submitSupporterNote } from './supporter-note-service.ts';

const NOTE_FORM_ID = 'note-form';

interface NoteForm {
  text: string;
  language: Language;
  /** Only displayed. The form carries it so that the page can be rendered again without the database. */
  inviterName: string;
  /** Set by a suggestion's button, which adds its text and sends nothing. */
  opening?: string;
  /** Set by a button of the language menu, which sends nothing either. */
  selectedLanguage?: Language;
}

const noteFormSchema = Joi.object<NoteForm, true>({
  text: Joi.string().allow(''),
  language: languageSchema,
  inviterName: displayNameSchema,
  opening: Joi.string()
    .valid(...SUPPORTER_NOTE_OPENINGS)
    .optional(),
  selectedLanguage: languageSchema.optional(),
});

function getErrorMessage(translator: Translator, language: Language, code: ErrorCode): string {
  const t = translator.getFixedT(language, 'invite-message');
  if (code in LINK_ERROR_STATUS) return t('note.linkUnusable', { title: t(`linkErrors.${code}.title`) });
  return t([`errors.${code}`, 'note.sendFailed']);
}

function createNotePage(translator: Translator, form: NoteForm, errorCode?: ErrorCode): Page {
  const t = translator.getFixedT(form.language, 'invite-message');
  const errorMessage = errorCode && getErrorMessage(translator, form.language, errorCode);
  const isLinkUsable = errorCode === undefined || !(errorCode in LINK_ERROR_STATUS);
  return {
    templatePath: 'features/supporters/note',
    language: form.language,
    title: t('note.title', { name: form.inviterName }),
    data: { t, form, formId: NOTE_FORM_ID, errorMessage, isLinkUsable, openings: SUPPORTER_NOTE_OPENINGS },
    languageFormId: NOTE_FORM_ID,
  };
}

export function registerNotePages(app: FastifyInstance, context: ServerContext): void {
  const { translator } = context;

  registerPageRoute(app, context, 'GET /invite/:token', {
    access: 'public',
    params: linkParamsSchema,
    async handler({ params, request }) {
      const preview = await previewNoteLink(context, params.token);
      const language = getPageLanguage(request, preview.language);
      if (preview.errorCode !== null) return createUnusableInvitePage(translator, language, preview.errorCode);
      return createNotePage(translator, { text: '', language, inviterName: preview.inviterName });
    },
  });

  registerPageRoute(app, context, 'POST /invite/:token', {
    access: 'public',
    params: linkParamsSchema,
    body: noteFormSchema,
    async handler({ params, body: form, request, reply }) {
      const { language, selectedLanguage, inviterName: name } = form;
      if (selectedLanguage !== undefined) return createNotePage(translator, { ...form, language: selectedLanguage });
      const t = translator.getFixedT(language, 'invite-message');
      if (form.opening !== undefined) {
        const text = appendNoteOpening(form.text, t(`note.openings.${form.opening}.text`));
        return createNotePage(translator, { ...form, text });
      }
      try {
        await submitSupporterNote(context, params.token, form.text);
        return createMessagePage({ language, title: t('note.sentTitle'), body: t('note.sentBody', { name }) });
      } catch (error) {
        const { code } = prepareErrorReply(error, request, reply);
        return { ...createNotePage(translator, form, code), statusCode: reply.statusCode };
      }
    },
  });
}
