import {
  appendNoteOpening,
  countGraphemes,
  normalizeNoteText,
  NOTE_MAX_GRAPHEME_COUNT,
  PARENT_NOTE_OPENINGS,
  type ErrorCode,
  type Language,
  type ParentNoteInput,
} from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { prepareErrorReply } from '../../http/error-handler.ts';
import { languageSchema, typedInputSchema, uuidSchema } from '../../http/schemas.ts';
import { registerPageRoute, type Page } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { loadAccount } from '../account/account-repository.ts';
import { verifyPin } from '../app-lock/verify-pin.ts';
import { requireUsableLink } from '../links/link-tokens.ts';
import { sendParentNote } from './parent-note-service.ts';
import { childPageParamsSchema, getChildPagePaths, type ChildPageParams } from './parent-page-access.ts';
import { resolveParentPageLink } from './parent-page-links.ts';

export const NOTE_FORM_ID = 'note-form';

interface NoteForm extends ParentNoteInput {
  language: Language;
  /** Present when the form has a PIN field. */
  pin?: string;
  /** Set by a suggestion's button, which adds its text and sends nothing. */
  opening?: string;
  /** Set by a button of the language menu, which sends nothing either. */
  selectedLanguage?: Language;
}

const noteFormSchema = Joi.object<NoteForm, true>({
  id: uuidSchema,
  text: Joi.string().allow(''),
  language: languageSchema,
  pin: typedInputSchema.optional(),
  opening: Joi.string()
    .valid(...PARENT_NOTE_OPENINGS)
    .optional(),
  selectedLanguage: languageSchema.optional(),
});

/** The page shows the first key that exists. */
function listErrorTextKeys(errorCode: ErrorCode): string[] {
  if (errorCode === 'rate_limited') return ['note.dailyLimit'];
  return [
    `errors.${errorCode}`,
    `app-lock:pinField.errors.${errorCode}`,
    `parents:linkErrors.${errorCode}.title`,
    'parents:submissionFailed',
  ];
}

/** Reads nothing from the database, so it returns the typed text after any failure. */
function createNotePage(
  { translator }: ServerContext,
  params: ChildPageParams,
  form: NoteForm,
  errorCode?: ErrorCode,
): Page {
  const t = translator.getFixedT(form.language, 'consent-message');
  const length = countGraphemes(normalizeNoteText(form.text));
  const limit = NOTE_MAX_GRAPHEME_COUNT;
  const data = {
    t,
    form,
    formId: NOTE_FORM_ID,
    counterText: length > limit ? t('parents:note.counterOverLimit', { length, limit }) : undefined,
    errorText: errorCode && t(listErrorTextKeys(errorCode)),
    hasPin: form.pin !== undefined || errorCode === 'pin_required',
    paths: getChildPagePaths(params, form.language),
    openings: PARENT_NOTE_OPENINGS,
  };
  return {
    templatePath: 'features/parents/note',
    language: form.language,
    title: t('note.title'),
    data,
    languageFormId: NOTE_FORM_ID,
  };
}

export function registerNotePage(app: FastifyInstance, context: ServerContext): void {
  registerPageRoute(app, context, 'POST /parent/:token/children/:childId/note', {
    access: 'public',
    params: childPageParamsSchema,
    body: noteFormSchema,
    async handler({ params, body: form, request, reply }) {
      const { selectedLanguage } = form;
      if (selectedLanguage !== undefined) {
        return form.text === ''
          ? { redirectPath: getChildPagePaths(params, selectedLanguage).overview }
          : createNotePage(context, params, { ...form, language: selectedLanguage });
      }
      if (form.opening !== undefined) {
        const t = context.translator.getFixedT(form.language, 'consent-message');
        const text = appendNoteOpening(form.text, t(`note.openings.${form.opening}.text`));
        return createNotePage(context, params, { ...form, text });
      }
      try {
        const { parentId } = requireUsableLink(await resolveParentPageLink(context, params.token));
        await verifyPin(context, { userId: parentId, pin: form.pin ?? null, source: 'email_code' });
        const { account } = await loadAccount(context, context.database, parentId);
        await sendParentNote(context, account, params.childId, form);
        return { redirectPath: `${getChildPagePaths(params, form.language).overview}&outcome=sent` };
      } catch (error) {
        const { code } = prepareErrorReply(error, request, reply);
        return { ...createNotePage(context, params, form, code), statusCode: reply.statusCode };
      }
    },
  });
}
