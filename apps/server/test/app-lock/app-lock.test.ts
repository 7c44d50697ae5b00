import { HOUR_MS, MINUTE_MS } from '@wellness/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createAuthFlow } from '../support/auth-flow.ts';
import { createTestServer } from '../support/test-server.ts';
import { createUserWithPin, getLatestCode, PIN, WRONG_PIN } from './pin-fixtures.ts';

const server = await createTestServer();
const { signInByEmail } = createAuthFlow(server);
afterAll(server.close);

let user;
beforeEach(async () => {
  user = await createUserWithPin(server);
});

async function startSignIn() {
  const { pinToken } = await signInByEmail(user.account.email);
  const body = { pinToken, deviceName: 'Family tablet' };
  return {
    submitPin: (pin) => server.signedOutClient.request('POST /v1/auth/pin', { body: { ...body, pin } }),
    resetPin: () => server.signedOutClient.request('POST /v1/auth/pin-reset', { body }),
  };
}

function guessConcurrently({ submitPin }, length) {
  return Promise.all(Array.from({ length }, () => submitPin(WRONG_PIN).catch((error) => error.code)));
}

const replacePin = (pin, newPin) => user.request('PUT /v1/pin', { body: { pin, newPin } });

describe('changing the PIN', () => {
  it.each([
    [null, 'pin_required'],
    [WRONG_PIN, 'pin_wrong'],
  ])('refuses the current pin=%s with %s', async (pin, code) => {
    await expect(replacePin(pin, null)).rejects.toMatchObject({ code });
  });

  it('refuses a sequence', async () => {
    await expect(replacePin(PIN, '123456')).rejects.toMatchObject({ code: 'pin_unacceptable' });
  });

  it('shows another device a new pinId', async () => {
    const otherDevice = await server.signIn(user.account);
    const { pinId } = await otherDevice.request('GET /v1/account');
    await replacePin(PIN, '730518');
    expect((await otherDevice.request('GET /v1/account')).pinId).not.toBe(pinId);
  });

  it('ends the PIN step of sign-in when the PIN is removed', async () => {
    await replacePin(PIN, null);
    expect((await signInByEmail(user.account.email)).status).toBe('signed_in');
  });
});

describe('sign-in with a PIN set', () => {
  it('gives no session or account for the e-mail code alone', async () => {
    expect(await signInByEmail(user.account.email)).toEqual({
      status: 'pin_required',
      pinToken: expect.any(String),
      pinResetAt: null,
    });
  });

  it.each([PIN, '४८२ ९१३'])('signs in with the PIN typed as %s', async (pin) => {
    const { submitPin } = await startSignIn();
    expect((await submitPin(pin)).account.id).toBe(user.userId);
  });

  it('compares only five of eight concurrent guesses', async () => {
    const errorCodes = await guessConcurrently(await startSignIn(), 8);
    expect(errorCodes.filter((code) => code === 'pin_wrong')).toHaveLength(5);
  });

  it('keeps the delay across a new e-mail code', async () => {
    await guessConcurrently(await startSignIn(), 5);
    await expect((await startSignIn()).submitPin(PIN)).rejects.toMatchObject({ code: 'pin_attempts_exceeded' });
  });

  it('accepts the PIN once the delay has ended', async () => {
    const signIn = await startSignIn();
    await guessConcurrently(signIn, 5);
    server.clock.advanceTime(30_000);
    expect((await signIn.submitPin(PIN)).account.id).toBe(user.userId);
  });

  it('does not delay a signed-in device for guesses at sign-in', async () => {
    await guessConcurrently(await startSignIn(), 5);
    expect((await user.request('POST /v1/pin/verification', { body: { pin: PIN } })).id).toBe(user.userId);
  });

  it('expires the PIN step after 15 minutes', async () => {
    const { submitPin } = await startSignIn();
    server.clock.advanceTime(16 * MINUTE_MS);
    await expect(submitPin(PIN)).rejects.toMatchObject({ code: 'pin_token_invalid' });
  });
});

describe('a requested PIN reset', () => {
  const resetAtSignIn = async () => (await (await startSignIn()).resetPin()).status;

  async function resetOnDevice() {
    await user.request('POST /v1/pin/reset-code');
    return user.request('POST /v1/pin/reset', { body: { code: getLatestCode(server, user.account.email) } });
  }

  beforeEach(resetAtSignIn);

  it('shows on a signed-in device', async () => {
    const { pinResetAt } = await user.request('GET /v1/account');
    expect(Date.parse(pinResetAt) - server.clock.getCurrentTime().getTime()).toBe(72 * HOUR_MS);
  });

  it('keeps the PIN for 72 hours', async () => {
    server.clock.advanceTime(72 * HOUR_MS - 1000);
    expect(await resetAtSignIn()).toBe('pin_required');
  });

  it('signs in with a new e-mail code after 72 hours', async () => {
    server.clock.advanceTime(72 * HOUR_MS);
    expect(await resetAtSignIn()).toBe('signed_in');
  });

  it('can be completed on a locked device', async () => {
    server.clock.advanceTime(72 * HOUR_MS);
    expect((await resetOnDevice()).pinId).toBeNull();
  });

  it('needs the e-mail code on a locked device', async () => {
    server.clock.advanceTime(72 * HOUR_MS);
    await expect(user.request('POST /v1/pin/reset', { body: { code: PIN } })).rejects.toMatchObject({
      code: 'code_wrong',
    });
  });

  it('starts a new wait after a device cancels it', async () => {
    await user.request('DELETE /v1/pin/reset');
    server.clock.advanceTime(72 * HOUR_MS);
    expect(await resetAtSignIn()).toBe('pin_required');
  });
});

describe('devices', () => {
  const signOutDevice = ({ sessionId }) =>
    user.request('DELETE /v1/devices/:deviceId', { params: { deviceId: sessionId } });

  it("lists the user's devices, most recently used first", async () => {
    server.clock.advanceTime(MINUTE_MS);
    await server.signIn(user.account, 'Family tablet');
    expect((await user.request('GET /v1/devices')).devices).toMatchObject([
      { name: 'Family tablet', isCurrent: false },
      { name: 'Test phone', isCurrent: true },
    ]);
  });

  it('signs out another device', async () => {
    const otherDevice = await server.signIn(user.account);
    await signOutDevice(otherDevice);
    await expect(otherDevice.request('GET /v1/account')).rejects.toMatchObject({ code: 'session_ended' });
  });

  it("leaves another user's device signed in", async () => {
    const otherUser = await server.createUser();
    await signOutDevice(otherUser);
    expect((await otherUser.request('GET /v1/account')).id).toBe(otherUser.userId);
  });
});
