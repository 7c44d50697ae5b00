import { afterAll, describe, expect, it } from 'vitest';
import { startServerProcess } from '../../apps/server/test/support/server-process.ts';
import { createTestDatabase } from '../../apps/server/test/support/test-database.ts';
import { MessageStore } from '../../dev/server/src/inbox/message-store.ts';
import { startSmtpServer } from '../../dev/server/src/inbox/smtp-server.ts';
import { runWithMaintenanceClient } from '../../dev/server/src/postgres-server.ts';

const inbox = new MessageStore();
const smtpServer = await startSmtpServer(inbox);
const database = await createTestDatabase();
const environment = { DATABASE_URL: database.databaseUrl, SMTP_URL: smtpServer.url };
const server = await startServerProcess(environment);

afterAll(async () => {
  await Promise.all([server.stop(), smtpServer.stop()]);
  await database.drop();
});

async function postJson(path: string, body: object) {
  const headers = { 'content-type': 'application/json' };
  return (await fetch(server.url + path, { method: 'POST', headers, body: JSON.stringify(body) })).json();
}

describe('production entry', () => {
  it('serves a sign-up with a code sent over SMTP', async () => {
    const email = 'meera@example.test';
    await postJson('/v1/auth/code', { email, language: 'en' });
    const code = /\d{6}/.exec(inbox.listMessages(email)[0].text)?.[0];
    const { signUpToken } = await postJson('/v1/auth/sign-in', { email, code, deviceName: 'Phone' });
    const profile = {
      displayName: 'Meera',
      role: 'youth',
      birthYear: 2005,
      birthMonth: 3,
      countryCode: 'IN',
      subdivisionCode: null,
      timeZone: 'Asia/Kolkata',
      language: 'en',
    };
    const session = await postJson('/v1/auth/sign-up', {
      signUpToken,
      profile,
      dataConsentVersion: 1,
      deviceName: 'Phone',
    });
    expect(session.account).toMatchObject({ email, state: 'active' });
  });

  it('recovers after all its database connections are terminated', async () => {
    const { rowCount } = await runWithMaintenanceClient((client) =>
      client.query(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = current_user',
        [new URL(database.databaseUrl).pathname.slice(1)],
      ),
    );
    expect(rowCount).toBeGreaterThan(0);
    await expect.poll(async () => (await fetch(`${server.url}/health/ready`)).status, { timeout: 20_000 }).toBe(200);
  });

  it('exits with code 0 on SIGTERM', async () => {
    const replica = await startServerProcess(environment);
    expect(await replica.stop('SIGTERM')).toBe(0);
  });

  it('stops with one line that names a missing variable', async () => {
    await expect(startServerProcess({ ...environment, TOKEN_KEY: '' })).rejects.toThrow(
      /code=1: Invalid configuration: TOKEN_KEY is required$/,
    );
  });
});
