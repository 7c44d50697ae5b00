import {
  DELETED_ACCOUNT_RETENTION_DAY_COUNT,
  DELETION_MODES,
  HTTP_STATUS_BY_ERROR_CODE,
  MINUTE_MS,
  type DeletionMode,
  type ErrorCode,
  type Language,
} from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { AppError } from '../../app-error.ts';
import { languageSchema, typedInputSchema } from '../../http/schemas.ts';
import { getPageLanguage } from '../../pages/page-languages.ts';
import { createMessagePage, registerPageRoute, type Page } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';
import type { TokenKind } from '../../token-signer.ts';
import { findAccountByEmail, findAccountById } from '../account/account-repository.ts';
import { tokenSchema } from '../auth/auth-schemas.ts';
import { sendCodeMail } from '../auth/code-mail.ts';
import { requireEmail, verifyEmailCode } from '../auth/email-codes.ts';
import { deleteAccount } from './deletion-service.ts';

const CODE_PURPOSE = 'account_deletion';
const DELETION_TOKEN: TokenKind<{ userId: string }> = { audience: 'account-deletion', lifetimeMs: 15 * MINUTE_MS };

/** The refusals that a form shows beside its field. Any other error gets the generic error page. */
const FIELD_ERROR_CODES: ErrorCode[] = [
  'email_invalid',
  'code_wrong',
  'code_expired',
  'code_used',
  'code_attempts_exceeded',
  'pin_required',
  'pin_wrong',
  'pin_attempts_exceeded',
];

interface DeletionForm {
  step: 'email' | 'code' | 'confirmation';
  language: Language;
  email?: string;
  token?: string;
  hasPin?: boolean;
  errorCode?: ErrorCode;
}

function createFormPage({ translator, region }: ServerContext, form: DeletionForm): Page {
  const t = translator.getFixedT(form.language, 'deletion');
  return {
    templatePath: 'features/deletion/deletion',
    language: form.language,
    title: t(`${form.step}.title`),
    statusCode: form.errorCode && HTTP_STATUS_BY_ERROR_CODE[form.errorCode],
    data: { ...form, t, region, dayCount: DELETED_ACCOUNT_RETENTION_DAY_COUNT },
  };
}

function createRefusedFormPage(context: ServerContext, form: DeletionForm, error: unknown): Page {
  if (!(error instanceof AppError) || !FIELD_ERROR_CODES.includes(error.code)) throw error;
  return createFormPage(context, { ...form, errorCode: error.code });
}

function createOutcomePage(context: ServerContext, language: Language, outcome: DeletionMode | 'noAccount'): Page {
  const t = context.translator.getFixedT(language, 'deletion');
  const restartLink = { label: t('noAccount.action'), path: `/delete-account?language=${language}` };
  const privacyLink = {
    label: t('consent-message:approval.storage.link'),
    path: `/legal/privacy?language=${language}`,
  };
  return createMessagePage({
    language,
    title: t(`${outcome}.outcomeTitle`),
    body: t(`${outcome}.outcome`, { dayCount: DELETED_ACCOUNT_RETENTION_DAY_COUNT }),
    ...(outcome === 'noAccount'
      ? { link: restartLink }
      : { link: privacyLink, footnote: t('consent-message:result.closePage') }),
    illustration: 'empty-permission',
  });
}

function registerEmailStep(app: FastifyInstance, context: ServerContext): void {
  registerPageRoute(app, context, 'GET /delete-account', {
    access: 'public',
    handler: ({ request }) => createFormPage(context, { step: 'email', language: getPageLanguage(request) }),
  });

  registerPageRoute(app, context, 'POST /delete-account/email', {
    access: 'public',
    body: Joi.object<{ email: string; language: Language }, true>({
      email: typedInputSchema,
      language: languageSchema,
    }),
    async handler({ body, request }) {
      const { language } = body;
      const t = context.translator.getFixedT(language, 'deletion');
      try {
        const email = requireEmail(body.email);
        const mailText = { language, subject: t('codeMail.subject'), reason: t('codeMail.reason') };
        await sendCodeMail(context, { email, purpose: CODE_PURPOSE, ipAddress: request.ip }, mailText);
        return createFormPage(context, { step: 'code', language, email });
      } catch (error) {
        return createRefusedFormPage(context, { step: 'email', ...body }, error);
      }
    },
  });
}

function registerCodeStep(app: FastifyInstance, context: ServerContext): void {
  registerPageRoute(app, context, 'POST /delete-account/code', {
    access: 'public',
    body: Joi.object<{ email: string; code: string; language: Language }, true>({
      email: typedInputSchema,
      code: typedInputSchema,
      language: languageSchema,
    }),
    async handler({ body, request }) {
      const { language } = body;
      const email = requireEmail(body.email);
      try {
        await verifyEmailCode(context, { email, purpose: CODE_PURPOSE, ipAddress: request.ip }, body.code);
      } catch (error) {
        return createRefusedFormPage(context, { step: 'code', language, email }, error);
      }
      const account = await findAccountByEmail(context, context.database, email);
      if (!account) return createOutcomePage(context, language, 'noAccount');
      const token = await context.tokenSigner.signToken(DELETION_TOKEN, { userId: account.id });
      return createFormPage(context, { step: 'confirmation', language, token, hasPin: account.pinId !== null });
    },
  });
}

function registerConfirmationStep(app: FastifyInstance, context: ServerContext): void {
  registerPageRoute(app, context, 'POST /delete-account/confirmation', {
    access: 'public',
    body: Joi.object<{ token: string; pin?: string; mode: DeletionMode; language: Language }, true>({
      token: tokenSchema,
      pin: typedInputSchema.optional(),
      mode: Joi.string().valid(...DELETION_MODES),
      language: languageSchema,
    }),
    async handler({ body: { token, pin = null, mode, language } }) {
      const claims = await context.tokenSigner.verifyToken(DELETION_TOKEN, token);
      if (!claims) return createFormPage(context, { step: 'email', language, errorCode: 'code_expired' });
      const account = await findAccountById(context, context.database, claims.userId);
      if (!account) return createOutcomePage(context, language, 'erase');
      try {
        await deleteAccount(context, { userId: account.id, pin, source: 'email_code' }, mode);
        return createOutcomePage(context, language, mode);
      } catch (error) {
        return createRefusedFormPage(context, { step: 'confirmation', language, token, hasPin: true }, error);
      }
    },
  });
}

export function registerDeletionPages(app: FastifyInstance, context: ServerContext): void {
  registerEmailStep(app, context);
  registerCodeStep(app, context);
  registerConfirmationStep(app, context);
}
