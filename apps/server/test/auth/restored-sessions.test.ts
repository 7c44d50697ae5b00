import { SECOND_MS } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { endDeviceSession } from '../../src/features/auth/device-sessions.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

async function createUserWithoutSession() {
  const user = await server.createUser();
  await endDeviceSession(server.database, user.sessionId);
  return user;
}

async function finishRestore() {
  server.clock.advanceTime(SECOND_MS);
  await server.runAdminCommand('finish-restore');
}

describe('a missing device session', () => {
  it('is session_lost for an access token issued before a restore', async () => {
    const user = await createUserWithoutSession();
    await finishRestore();
    await expect(user.request('GET /v1/account')).rejects.toMatchObject({ code: 'session_lost' });
  });

  it('is session_lost for a refresh token issued before a restore', async () => {
    const { tokens } = await createUserWithoutSession();
    await finishRestore();
    const refresh = server.signedOutClient.request('POST /v1/auth/refresh', {
      body: { refreshToken: tokens.refreshToken },
    });
    await expect(refresh).rejects.toMatchObject({ code: 'session_lost' });
  });

  it('is session_ended for a token issued after a restore', async () => {
    await finishRestore();
    const user = await createUserWithoutSession();
    await expect(user.request('GET /v1/account')).rejects.toMatchObject({ code: 'session_ended' });
  });
});
