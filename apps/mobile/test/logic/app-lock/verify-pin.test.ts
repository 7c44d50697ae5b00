import { HOUR_MS } from '@wellness/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ApiError } from '../../../src/data/api/api-error';
import { createValueStore } from '../../../src/data/values/value-store';
import { storePinVerifier, verifyPin } from '../../../src/features/app-lock/verify-pin';

const PIN = '482913';
const ACCOUNT = { pinId: 'pin-1' };

let storage, nowMs, request;

/** Each call opens the storage anew, as a restart does. */
function createDependencies() {
  return {
    accountValues: createValueStore(storage),
    apiClient: { request },
    clock: { getCurrentTime: () => new Date(nowMs) },
    fileCipher: { computeDigest: (bytes) => crypto.subtle.digest('SHA-256', bytes) },
  };
}

function submitPin(pin, account = ACCOUNT) {
  return verifyPin(createDependencies(), account, pin).then(
    () => 'accepted',
    (error) => error.code,
  );
}

async function submitWrongPins(count, intervalMs = 0) {
  for (let index = 0; index < count; index++) {
    await submitPin('591724');
    nowMs += intervalMs;
  }
}

beforeEach(async () => {
  const values = new Map();
  storage = { getString: (key) => values.get(key), setString: (key, value) => values.set(key, value) };
  nowMs = Date.parse('2027-08-10T06:30:00Z');
  request = vi.fn().mockRejectedValue(new ApiError('network_unavailable', 'Offline'));
  await storePinVerifier(createDependencies(), ACCOUNT, PIN);
});

describe('verifyPin', () => {
  it('accepts the PIN offline', async () => {
    expect(await submitPin(PIN)).toBe('accepted');
  });

  it('keeps the delay after five failures across a restart', async () => {
    await submitWrongPins(5);
    expect(await submitPin(PIN)).toBe('pin_attempts_exceeded');
  });

  it('clears the failures after the right PIN', async () => {
    await submitWrongPins(4);
    await submitPin(PIN);
    await submitWrongPins(4);
    expect(await submitPin(PIN)).toBe('accepted');
  });

  it('needs the server after ten failures, however far the clock is advanced', async () => {
    await submitWrongPins(10, HOUR_MS);
    expect(await submitPin(PIN)).toBe('network_unavailable');
  });

  it('does not accept the old PIN once the account has a new one', async () => {
    request.mockRejectedValue(new ApiError('pin_wrong', 'Wrong PIN'));
    expect(await submitPin(PIN, { pinId: 'pin-2' })).toBe('pin_wrong');
  });

  it('verifies a PIN from another phone offline after one online check', async () => {
    request.mockResolvedValueOnce({ pinId: 'pin-2' });
    await submitPin('730518', { pinId: 'pin-2' });
    expect(await submitPin('730518', { pinId: 'pin-2' })).toBe('accepted');
  });

  it('unlocks through the server when the disk is full', async () => {
    storage.setString = () => {
      throw new Error('Disk full');
    };
    request.mockResolvedValue(ACCOUNT);
    expect(await submitPin(PIN)).toBe('accepted');
  });
});
