import { DAY_MS, MINUTE_MS } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { setAccountState } from '../../src/features/account/account-repository.ts';
import { createCallerAuthenticator } from '../../src/features/auth/authenticate-caller.ts';
import { endAllDeviceSessions } from '../../src/features/auth/device-sessions.ts';
import { createTestClient } from '../support/test-client.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

const getAccount = (accessToken: string) => createTestClient(server.app, () => accessToken).request('GET /v1/account');
const refreshTokens = ({ refreshToken }: { refreshToken: string }) =>
  server.signedOutClient.request('POST /v1/auth/refresh', { body: { refreshToken } });

describe('access tokens', () => {
  it('expire after 15 minutes', async () => {
    const { tokens } = await server.createUser();
    server.clock.advanceTime(15 * MINUTE_MS);
    await expect(getAccount(tokens.accessToken)).rejects.toMatchObject({ code: 'access_token_invalid' });
  });

  it('cannot be replaced by a refresh token', async () => {
    const { tokens } = await server.createUser();
    await expect(getAccount(tokens.refreshToken)).rejects.toMatchObject({ code: 'access_token_invalid' });
  });

  it('are refused with the signature of another token', async () => {
    const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    const alteredToken = user.tokens.accessToken.replace(/[^.]+$/, otherUser.tokens.accessToken.split('.')[2]);
    await expect(getAccount(alteredToken)).rejects.toMatchObject({ code: 'access_token_invalid' });
  });

  it('each get their own account or error when they share a query', async () => {
    const users = await Promise.all([server.createUser(), server.createUser(), server.createUser()]);
    await endAllDeviceSessions(server.database, users[1].userId);
    const authenticateCaller = createCallerAuthenticator(server.context);
    const authenticateUsers = () =>
      Promise.allSettled(users.map(({ tokens }) => authenticateCaller(tokens.accessToken)));
    // The first signature checks finish in separate iterations of the event loop, whereas repeated ones are cached.
    await authenticateUsers();

    expect(await authenticateUsers()).toMatchObject([
      { value: { userId: users[0].userId } },
      { reason: { code: 'session_ended' } },
      { value: { userId: users[2].userId } },
    ]);
  });

  it('follow a change of account state at the next request', async () => {
    const user = await server.createUser();
    await setAccountState(server.context, server.database, user.userId, 'pending_consent');
    const update = user.request('PATCH /v1/account', { body: { displayName: 'Asha' } });
    await expect(update).rejects.toMatchObject({ code: 'consent_required' });
  });
});

describe('refreshing', () => {
  it('keeps a session in use alive beyond 90 days', async () => {
    const user = await server.createUser();
    server.clock.advanceTime(60 * DAY_MS);
    const tokens = await refreshTokens(user.tokens);
    server.clock.advanceTime(60 * DAY_MS);
    await server.runCronJob('delete-expired-credentials');
    expect(await getAccount((await refreshTokens(tokens)).accessToken)).toEqual(user.account);
  });

  it('succeeds on a retry days after a lost response', async () => {
    const user = await server.createUser();
    await refreshTokens(user.tokens);
    server.clock.advanceTime(3 * DAY_MS);
    const retriedTokens = await refreshTokens(user.tokens);
    expect(await getAccount((await refreshTokens(retriedTokens)).accessToken)).toEqual(user.account);
  });

  it('ends the session when a token is used after its successor', async () => {
    const user = await server.createUser();
    const latestTokens = await refreshTokens(await refreshTokens(user.tokens));
    await expect(refreshTokens(user.tokens)).rejects.toMatchObject({ code: 'session_ended' });
    await expect(getAccount(latestTokens.accessToken)).rejects.toMatchObject({ code: 'session_ended' });
  });

  it('fails after 90 days without use', async () => {
    const { tokens } = await server.createUser();
    server.clock.advanceTime(90 * DAY_MS);
    await expect(refreshTokens(tokens)).rejects.toMatchObject({ code: 'session_ended' });
  });
});

describe('signing out', () => {
  it('invalidates the access token at once', async () => {
    const user = await server.createUser();
    await user.request('POST /v1/auth/sign-out');
    await expect(getAccount(user.tokens.accessToken)).rejects.toMatchObject({ code: 'session_ended' });
  });

  it('invalidates the refresh token', async () => {
    const user = await server.createUser();
    await user.request('POST /v1/auth/sign-out');
    await expect(refreshTokens(user.tokens)).rejects.toMatchObject({ code: 'session_ended' });
  });

  it('leaves other devices signed in', async () => {
    const user = await server.createUser();
    const otherDevice = await server.signIn(user.account);
    await user.request('POST /v1/auth/sign-out');
    expect(await otherDevice.request('GET /v1/account')).toEqual(user.account);
  });

  it('reaches other devices through endAllDeviceSessions', async () => {
    const otherDevice = await server.signIn((await server.createUser()).account);
    await endAllDeviceSessions(server.database, otherDevice.userId);
    await expect(otherDevice.request('GET /v1/account')).rejects.toMatchObject({ code: 'session_ended' });
  });
});
