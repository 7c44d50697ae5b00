import { randomUUID } from 'node:crypto';
import { describe, it } from 'vitest';
import { createReport } from '../../apps/server/test/contacts/alert-fixtures.ts';
import { startTwilioMock } from '../../apps/server/test/contacts/twilio-mock.ts';
import { startDeployment } from './support/deployment.ts';

const POLL_OPTIONS = { timeout: 90_000, interval: 500 };

async function startWithCommittedEvent(onTestFinished) {
  const mock = await startTwilioMock();
  const deployment = await startDeployment({ TWILIO_API_URL: mock.url });
  onTestFinished(() => deployment.stop().then(mock.stop));

  const user = await deployment.signUpUser();
  const contact = { name: 'Amma', phoneNumber: '+919876543210', language: 'en', autoNotify: true };
  await user.request(`PUT /v1/contacts/${randomUUID()}`, contact);
  const report = createReport(new Date());
  const { alerts } = await user.request('POST /v1/crisis-events', { reports: [report], sentAt: report.createdAt });
  const isNotified = async () => (await user.request('GET /v1/crisis-events')).events[0].notified;
  return { mock, deployment, user, alertId: alerts[0].id, isNotified };
}

describe.concurrent('an alert survives SIGKILL of the server', () => {
  it('after the event commits', async ({ expect, onTestFinished }) => {
    const { mock, deployment, isNotified } = await startWithCommittedEvent(onTestFinished);

    await deployment.restartServer('SIGKILL');

    await expect.poll(isNotified, POLL_OPTIONS).toBe(true);
    expect(mock.requests).toMatchObject([{ fields: { To: '+919876543210' } }]);
  });

  it('during the request to the provider', async ({ expect, onTestFinished }) => {
    const { mock, deployment, user, alertId, isNotified } = await startWithCommittedEvent(onTestFinished);
    mock.nextResponses.push('no_response');
    await user.request('POST /v1/alerts/send-now', { alertIds: [alertId] });
    await expect.poll(() => mock.requests.length, POLL_OPTIONS).toBe(1);

    await deployment.restartServer('SIGKILL');

    await expect.poll(isNotified, POLL_OPTIONS).toBe(true);
    expect(mock.requests).toHaveLength(2);
  });
});
