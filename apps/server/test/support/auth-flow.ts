import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server.ts';

export function generateEmail() {
  return `${randomUUID()}@example.test`;
}

/** The steps of signing in, through the public routes. */
export function createAuthFlow({ signedOutClient, inbox }: TestServer) {
  /** Resolves to the code in the resulting mail. */
  async function requestCode(email: string) {
    await signedOutClient.request('POST /v1/auth/code', { body: { email, language: 'en' } });
    return /^\d{6}$/m.exec(inbox.listMessages()[0].text)[0];
  }

  function submitCode(email: string, code: string) {
    return signedOutClient.request('POST /v1/auth/sign-in', { body: { email, code, deviceName: 'Redmi 9' } });
  }

  async function signInByEmail(email: string) {
    return submitCode(email, await requestCode(email));
  }

  return { requestCode, submitCode, signInByEmail };
}
