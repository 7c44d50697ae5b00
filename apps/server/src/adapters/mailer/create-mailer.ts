import { APP_NAME, SECOND_MS } from '@wellness/domain';
import Joi from 'joi';
import { createTransport } from 'nodemailer';
import { AppError } from '../../app-error.ts';
import { createServiceUrlSchema, readVariables, type Environment } from '../../config/environment.ts';
import type { Mailer } from '../../ports/mailer.ts';

/** A user waits for the result, and nodemailer's default timeouts are minutes long. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

const smtpUrlSchema = createServiceUrlSchema(
  ['smtps:', 'smtp:'],
  (url) => url.protocol === 'smtps:' || url.searchParams.get('requireTLS') === 'true',
);

export function createMailer(environment: Environment): Mailer {
  const { SMTP_URL, MAIL_FROM } = readVariables<{ SMTP_URL: string; MAIL_FROM: string }>(environment, {
    SMTP_URL: smtpUrlSchema,
    MAIL_FROM: Joi.string().email({ tlds: false }),
  });
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = { name: APP_NAME, address: MAIL_FROM };

  return {
    async sendMail({ to, subject, text, html }) {
      try {
        // nodemailer parses a string recipient as a list, and an address object as one mailbox.
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text, html });
      } catch (error) {
        throw new AppError('mail_unavailable', 'The SMTP server did not accept the message', { cause: error });
      }
    },
  };
}
