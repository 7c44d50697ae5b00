import { describe, it } from 'vitest';
import { POLL_OPTIONS, startDeployment } from './support/deployment.ts';
import { addContact, reportCrisisEvent } from './support/user-actions.ts';

async function startWithCommittedEvent(onTestFinished) {
  const deployment = await startDeployment();
  onTestFinished(deployment.stop);

  const user = await deployment.signUpUser();
  const { phoneNumber } = await addContact(user);
  const { alerts } = await reportCrisisEvent(user);
  const isNotified = async () => (await user.request('GET /v1/crisis-events')).events[0].notified;
  return { deployment, user, phoneNumber, alertId: alerts[0].id, isNotified };
}

describe.concurrent('an alert survives SIGKILL of the server', () => {
  it('after the event commits', async ({ expect, onTestFinished }) => {
    const { deployment, phoneNumber, isNotified } = await startWithCommittedEvent(onTestFinished);

    await deployment.restartReplica(0, 'SIGKILL');

    await expect.poll(isNotified, POLL_OPTIONS).toBe(true);
    expect(deployment.countSmsRequests(phoneNumber)).toBe(1);
  });

  it('during the request to the provider', async ({ expect, onTestFinished }) => {
    const { deployment, user, phoneNumber, alertId, isNotified } = await startWithCommittedEvent(onTestFinished);
    deployment.twilio.nextResponses.push('no_response');
    await user.request('POST /v1/alerts/send-now', { alertIds: [alertId] });
    await expect.poll(() => deployment.countSmsRequests(phoneNumber), POLL_OPTIONS).toBe(1);

    await deployment.restartReplica(0, 'SIGKILL');

    await expect.poll(isNotified, POLL_OPTIONS).toBe(true);
    expect(deployment.countSmsRequests(phoneNumber)).toBe(2);
  });
});
