import { describe, expect, it } from 'vitest';
import { MessageStore } from '../../../../dev/server/src/inbox/message-store.ts';
import { startSmtpServer } from '../../../../dev/server/src/inbox/smtp-server.ts';
import { createMailer } from '../../src/adapters/mailer/create-mailer.ts';

const MAIL_FROM = 'no-reply@example.test';
const MESSAGE = { to: 'amma+home@example.test', subject: 'வணக்கம்', text: 'வணக்கம் 🙂', html: '<p>வணக்கம்</p>' };

describe('SMTP mailer', () => {
  it('delivers Tamil text unchanged', async () => {
    const inbox = new MessageStore();
    const smtpServer = await startSmtpServer(inbox);
    await createMailer({ SMTP_URL: smtpServer.url, MAIL_FROM }).sendMail(MESSAGE);
    await smtpServer.stop();
    expect(inbox.listMessages()).toEqual([{ channel: 'mail', ...MESSAGE }]);
  });

  it('rejects with mail_unavailable when the SMTP server is down', async () => {
    const smtpServer = await startSmtpServer(new MessageStore());
    await smtpServer.stop();
    const delivery = createMailer({ SMTP_URL: smtpServer.url, MAIL_FROM }).sendMail(MESSAGE);
    await expect(delivery).rejects.toMatchObject({ code: 'mail_unavailable' });
  });

  it('refuses to be configured with a remote server without TLS', () => {
    expect(() => createMailer({ SMTP_URL: 'smtp://mail.example.test', MAIL_FROM })).toThrow('SMTP_URL must use TLS');
  });
});
