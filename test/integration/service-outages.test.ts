import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { POLL_OPTIONS, startDeployment } from './support/deployment.ts';
import {
  addContact,
  listAlertStatuses,
  PHOTO_BYTES,
  pushEntryWithPhoto,
  sendChatMessage,
} from './support/user-actions.ts';

const deployment = await startDeployment({ replicaCount: 2 });
const { runDuringOutage } = deployment;
afterAll(deployment.stop);

let user;
beforeEach(async () => void (user = await deployment.signUpUser()));

describe('an SMTP outage', () => {
  const requestCode = (email: string) => deployment.sendRequest('POST /v1/auth/code', { email, language: 'en' });

  it('is reported to the user', async () => {
    const request = runDuringOutage('SMTP_URL', () => requestCode('asha@example.test'));
    await expect(request).rejects.toMatchObject({ code: 'mail_unavailable' });
  });

  it('does not use up the 10 codes an hour of an address', async () => {
    const email = 'kabir@example.test';
    await runDuringOutage('SMTP_URL', () => Promise.allSettled(Array(10).fill(email).map(requestCode)));
    expect((await deployment.signUpUser(email)).account.email).toBe(email);
  });
});

describe('an SMS outage', () => {
  it('delays an alert, which is then sent once', async () => {
    const contact = await addContact(user);

    await runDuringOutage('TWILIO_API_URL', async () => {
      await contact.sendAlert();
      await expect
        .poll(deployment.scrapeMetrics, POLL_OPTIONS)
        .toContain('wellness_jobs{queue="send-alert",state="retry"} 1');
    });

    await expect.poll(() => listAlertStatuses(user), POLL_OPTIONS).toEqual(['sent']);
    expect(deployment.countSmsRequests(contact.phoneNumber)).toBe(1);
  });
});

describe('a model outage', () => {
  it('does not count the unanswered message', async () => {
    const update = await runDuringOutage('AI_MODEL_URL', () => sendChatMessage(user));
    expect(update).toMatchObject({ message: { reply: null }, quota: { remainingCount: 20 } });
  });

  it('leaves a message that a retry gets answered', async () => {
    const { message } = await runDuringOutage('AI_MODEL_URL', () => sendChatMessage(user));
    const update = await sendChatMessage(user, message.text, message.id);
    expect(update.message.reply.text).toBe('That sounds hard.');
  });

  it('does not keep a disclosure from scheduling an alert', async () => {
    await addContact(user);
    await runDuringOutage('AI_MODEL_URL', () => sendChatMessage(user, 'I want to kill myself'));
    expect(await listAlertStatuses(user)).toEqual(['scheduled']);
  });
});

describe('a bucket outage', () => {
  it('leaves a failed upload on the list of missing files', async () => {
    const { uploadPhoto } = await pushEntryWithPhoto(user);
    await expect(runDuringOutage('S3_ENDPOINT', uploadPhoto)).rejects.toMatchObject({ status: 500 });
    expect((await user.request('GET /v1/attachments/missing')).attachmentIds).toHaveLength(1);
  });

  it('does not prevent a later upload of the same file', async () => {
    const { uploadPhoto, downloadPhoto } = await pushEntryWithPhoto(user);
    await expect(runDuringOutage('S3_ENDPOINT', uploadPhoto)).rejects.toThrow();
    await uploadPhoto();
    expect(PHOTO_BYTES.equals(await downloadPhoto())).toBe(true);
  });

  it('does not mark a stored file as missing', async () => {
    const { uploadPhoto, downloadPhoto } = await pushEntryWithPhoto(user);
    await uploadPhoto();
    await expect(runDuringOutage('S3_ENDPOINT', downloadPhoto)).rejects.toThrow();
    expect(PHOTO_BYTES.equals(await downloadPhoto())).toBe(true);
  });
});
