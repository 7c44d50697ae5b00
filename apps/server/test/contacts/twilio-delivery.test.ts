import twilio from 'twilio';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createSmsSender } from '../../src/adapters/sms-sender/create-sms-sender.ts';
import { createTranslator } from '../../src/translator.ts';
import { PRODUCTION_ENVIRONMENT } from '../support/production-environment.ts';
import { createTestServer } from '../support/test-server.ts';
import { advanceAlertQueue, createUserWithContact } from './alert-fixtures.ts';
import { startTwilioMock } from './twilio-mock.ts';

const MAX_RETRY_DELAY_MS = 60_000;

const mock = await startTwilioMock();
const smsSender = createSmsSender({ ...PRODUCTION_ENVIRONMENT, TWILIO_API_URL: mock.url });
const server = await createTestServer({ ports: { smsSender } });
server.context.translator = createTranslator({
  en: { 'alert-message': { text: 'en {{name}}' } },
  hi: { 'alert-message': { text: 'hi {{name}}' } },
});
afterAll(() => server.close().then(mock.stop));

let user;
beforeEach(async () => {
  mock.requests.length = 0;
  user = await createUserWithContact(server, { phoneNumber: '+919876543210', language: 'hi' });
});

async function runFirstAttempt(...responses) {
  mock.nextResponses.push(...responses);
  const { alerts } = await user.sendReport();
  await advanceAlertQueue(server);
  return alerts[0];
}

function sendStatusCallback(messageStatus, { signedStatus = messageStatus } = {}) {
  const url = mock.requests[0].fields.StatusCallback;
  const signature = twilio.getExpectedTwilioSignature(PRODUCTION_ENVIRONMENT.TWILIO_AUTH_TOKEN, url, {
    MessageStatus: signedStatus,
  });
  return server.signedOutClient.inject({
    method: 'POST',
    url: new URL(url).pathname,
    headers: { 'content-type': 'application/x-www-form-urlencoded', 'x-twilio-signature': signature },
    body: `MessageStatus=${messageStatus}`,
  });
}

describe('sending through Twilio', () => {
  it('posts the message in the language of the contact, with a callback and a 10-minute validity', async () => {
    const alert = await runFirstAttempt();
    expect(mock.requests).toMatchObject([
      {
        url: '/2010-04-01/Accounts/AC00000000000000000000000000000000/Messages.json',
        authorization: `Basic ${btoa('AC00000000000000000000000000000000:test-auth-token')}`,
        fields: {
          To: '+919876543210',
          Body: 'hi Meera',
          MessagingServiceSid: 'MG00000000000000000000000000000000',
          StatusCallback: `https://in.example.test/v1/sms-status/${alert.id}`,
          ValidityPeriod: '600',
        },
      },
    ]);
  });

  it.each([
    [400, 21211, 'invalid_number'],
    [400, 21610, 'opted_out'],
    [401, 20003, 'provider_error'],
  ])('fails without a retry after status %i, code %i', async (status, code, reason) => {
    await runFirstAttempt({ status, code });
    await advanceAlertQueue(server, MAX_RETRY_DELAY_MS);
    expect(await user.listAlerts()).toMatchObject([{ status: 'failed', reason }]);
  });

  it('leaves notified false after a provider failure', async () => {
    await runFirstAttempt({ status: 400, code: 21211 });
    expect(await user.listEvents()).toMatchObject([{ notified: false }]);
  });

  it('does not start the 6 hours with a failed alert', async () => {
    await runFirstAttempt({ status: 401, code: 20003 });
    await runFirstAttempt();
    expect(await user.listAlerts()).toMatchObject([{ status: 'sent' }, { status: 'failed' }]);
  });

  it.each([{ status: 429, code: 20429 }, { status: 503 }, 'disconnect'])('retries after %j', async (response) => {
    await runFirstAttempt(response);
    await advanceAlertQueue(server, MAX_RETRY_DELAY_MS);
    expect(await user.listAlerts()).toMatchObject([{ status: 'sent' }]);
  });

  it('rechecks autoNotify before a retry', async () => {
    await runFirstAttempt({ status: 503 });
    await user.saveContact({ autoNotify: false });
    await advanceAlertQueue(server, MAX_RETRY_DELAY_MS);
    expect(await user.listAlerts()).toMatchObject([{ status: 'cancelled', reason: 'settings_changed' }]);
  });

  it('fails after 13 attempts', async () => {
    await runFirstAttempt(...Array(13).fill({ status: 503 }));
    for (let retryCount = 0; retryCount < 12; retryCount += 1) await advanceAlertQueue(server, MAX_RETRY_DELAY_MS);
    expect(await user.listAlerts()).toMatchObject([{ status: 'failed', reason: 'provider_error' }]);
  });

  it('logs neither the number nor the credentials of a failed request', async () => {
    await runFirstAttempt('disconnect', { status: 400, code: 21211 });
    await advanceAlertQueue(server, MAX_RETRY_DELAY_MS);
    expect(server.logLines.join('\n')).not.toMatch(/9876543210|Basic |Meera/);
  });
});

describe('status callback', () => {
  it.each([
    [['delivered'], 'delivered'],
    [['undelivered'], 'failed'],
    [['delivered', 'sent'], 'delivered'],
    [['failed', 'sent'], 'failed'],
  ])('after %j the status is %s', async (messageStatuses, status) => {
    await runFirstAttempt();
    for (const messageStatus of messageStatuses) await sendStatusCallback(messageStatus);
    expect(await user.listAlerts()).toMatchObject([{ status }]);
  });

  it('refuses an altered callback', async () => {
    await runFirstAttempt();
    expect((await sendStatusCallback('delivered', { signedStatus: 'failed' })).statusCode).toBe(403);
  });

  it('stops the retries of a message whose response was lost', async () => {
    await runFirstAttempt('disconnect');
    await sendStatusCallback('sent');
    await advanceAlertQueue(server, MAX_RETRY_DELAY_MS);
    expect(mock.requests).toHaveLength(1);
  });
});
