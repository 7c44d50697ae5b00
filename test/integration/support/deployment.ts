import { randomUUID } from 'node:crypto';
import { DATA_CONSENT_VERSION } from '@wellness/domain';
import { startServerProcess } from '../../../apps/server/test/support/server-process.ts';
import { createTestDatabase } from '../../../apps/server/test/support/test-database.ts';
import { MessageStore } from '../../../dev/server/src/inbox/message-store.ts';
import { startSmtpServer } from '../../../dev/server/src/inbox/smtp-server.ts';

const PROFILE = {
  displayName: 'Meera',
  role: 'youth',
  birthYear: 2005,
  birthMonth: 3,
  countryCode: 'IN',
  subdivisionCode: null,
  timeZone: 'Asia/Kolkata',
  language: 'en',
};

/** Runs the production entry as a child process, with its own database and SMTP server, which outlive a restart. */
export async function startDeployment(overrides: Record<string, string> = {}) {
  const inbox = new MessageStore();
  const smtpServer = await startSmtpServer(inbox);
  const database = await createTestDatabase();
  const environment = { DATABASE_URL: database.databaseUrl, SMTP_URL: smtpServer.url, ...overrides };
  let server = await startServerProcess(environment);

  /** route is a method and a path. Rejects unless the status is 2xx. */
  async function sendRequest(route: string, body?: object, headers = {}) {
    const [method, path] = route.split(' ');
    const response = await fetch(server.url + path, {
      method,
      headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${route} failed with status=${response.status}: ${text}`);
    return text === '' ? undefined : JSON.parse(text);
  }

  async function signUpUser() {
    const email = `${randomUUID()}@example.test`;
    await sendRequest('POST /v1/auth/code', { email, language: 'en' });
    const code = /\b\d{6}\b/.exec(inbox.listMessages(email)[0].text)?.[0];
    const { signUpToken } = await sendRequest('POST /v1/auth/sign-in', { email, code, deviceName: 'Phone' });
    const signUp = { signUpToken, profile: PROFILE, dataConsentVersion: DATA_CONSENT_VERSION, deviceName: 'Phone' };
    const { account, tokens } = await sendRequest('POST /v1/auth/sign-up', signUp);
    const headers = { authorization: `Bearer ${tokens.accessToken}` };
    return { account, request: (route: string, body?: object) => sendRequest(route, body, headers) };
  }

  async function restartServer(signal: NodeJS.Signals) {
    await server.stop(signal);
    server = await startServerProcess(environment);
  }

  async function stop() {
    await Promise.all([server.stop(), smtpServer.stop()]);
    await database.drop();
  }

  return { environment, sendRequest, signUpUser, restartServer, stop };
}
