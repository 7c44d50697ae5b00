import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { systemClock } from '../../apps/server/src/adapters/system-clock.ts';
import { PRODUCTION_ENVIRONMENT } from '../../apps/server/test/support/production-environment.ts';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/server/src/postgres-server.ts';
import { TestDevice } from '../sync/test-device.ts';
import { POLL_OPTIONS, startDeployment } from './support/deployment.ts';
import { addContact, listAlertStatuses } from './support/user-actions.ts';

const ADMIN_PATH = path.join(import.meta.dirname, '../../apps/server/src/admin/main.ts');
const runCommand = promisify(execFile);

const deployment = await startDeployment();
const { databaseName, environment } = deployment;
const backupPath = path.join(tmpdir(), `${databaseName}.dump`);
const user = await deployment.signUpUser();
const contact = await addContact(user);
const phone = createPhone();
let { refreshToken } = user.tokens;
let textsInBackup;

function createPhone() {
  const client = { userId: user.userId, request: (route, { body }) => user.request(route, body) };
  return new TestDevice({ clock: systemClock }, client);
}

async function listServerTexts() {
  const newPhone = createPhone();
  await newPhone.runSync();
  return newPhone.listTexts();
}

function refreshSession() {
  return deployment.sendRequest('POST /v1/auth/refresh', { refreshToken });
}

/** The steps of docs/deployment.md. */
async function restoreBackup() {
  await deployment.replicas[0].stop();
  await dropDatabase(databaseName);
  await createDatabaseIfMissing(databaseName);
  await runCommand('pg_restore', ['--single-transaction', '--dbname', environment.DATABASE_URL, backupPath]);
  await runCommand(process.execPath, [ADMIN_PATH, 'finish-restore'], {
    env: { ...PRODUCTION_ENVIRONMENT, ...environment },
  });
  await deployment.startReplica(0);
}

beforeAll(async () => {
  phone.saveEntry('Before the backup');
  await phone.runSync();
  // The backup holds an unsent alert, which is sent once the outage ends.
  await deployment.runDuringOutage('TWILIO_API_URL', async () => {
    await contact.sendAlert();
    await runCommand('pg_dump', ['--format=custom', '--file', backupPath, environment.DATABASE_URL]);
  });
  await vi.waitUntil(() => deployment.countSmsRequests(contact.phoneNumber) === 1, POLL_OPTIONS);
  phone.saveEntry('After the backup');
  await phone.runSync();
  ({ refreshToken } = await refreshSession());

  await restoreBackup();
  textsInBackup = await listServerTexts();
});

afterAll(() => Promise.all([deployment.stop(), rm(backupPath, { force: true })]));

describe('after pg_restore and finish-restore', () => {
  it('the server has the writing from before the backup', () => {
    expect(textsInBackup).toEqual(['Before the backup']);
  });

  it('a phone uploads its newer writing again', async () => {
    await phone.runSync();
    expect(await listServerTexts()).toEqual(['Before the backup', 'After the backup']);
  });

  it('a refresh token issued after the backup stays valid', async () => {
    expect(await refreshSession()).toHaveProperty('accessToken');
  });

  it('the job of an old alert ends without an SMS', async () => {
    await expect.poll(deployment.scrapeMetrics, POLL_OPTIONS).not.toContain('queue="send-alert"');
    expect(deployment.countSmsRequests(contact.phoneNumber)).toBe(1);
  });

  it('an old alert waits for its user', async () => {
    expect(await listAlertStatuses(user)).toEqual(['awaiting_confirmation']);
  });

  it('a new alert is sent', async () => {
    const newUser = await deployment.signUpUser();
    await (await addContact(newUser)).sendAlert();
    await expect.poll(() => listAlertStatuses(newUser), POLL_OPTIONS).toEqual(['sent']);
  });
});
