import { getPinDelayMs, type Account, type Clock } from '@wellness/domain';
import type { ApiClient } from '../../data/api/api-client';
import { ApiError, hasErrorCode } from '../../data/api/api-error';
import { defineValue, type ValueStore } from '../../data/values/value-store';
import type { FileCipher } from '../../ports/attachments-ports';

/** Changing the phone's clock skips a delay, so past this count only the server verifies. */
const MAX_OFFLINE_FAILURE_COUNT = 10;

interface PinState {
  /** Lets this phone verify the PIN offline. Null until the server has accepted the PIN here once. */
  verifier: { pinId: string; digest: string } | null;
  failureCount: number;
  lastFailedAtMs: number;
}

export const PIN_STATE = defineValue<PinState>('app-lock/pin', { verifier: null, failureCount: 0, lastFailedAtMs: 0 });

interface StorageDependencies {
  accountValues: ValueStore;
  fileCipher: Pick<FileCipher, 'computeDigest'>;
}

interface Dependencies extends StorageDependencies {
  apiClient: ApiClient;
  clock: Clock;
}

export function getRemainingDelayMs({ failureCount, lastFailedAtMs }: PinState, now: Date): number {
  // The absolute value keeps a clock that was set back from extending the delay.
  return Math.max(0, getPinDelayMs(failureCount) - Math.abs(now.getTime() - lastFailedAtMs));
}

/** No hash makes six digits hard to search. The encryption of accountValues is what protects the digest. */
async function computePinDigest({ fileCipher }: StorageDependencies, pinId: string, pin: string): Promise<string> {
  const digest = await fileCipher.computeDigest(new TextEncoder().encode(`${pinId}:${pin}`));
  return btoa(String.fromCharCode(...new Uint8Array(digest)));
}

/** Returns false on a full disk, which must not lock the user out. */
function storePinState({ accountValues }: StorageDependencies, state: PinState): boolean {
  try {
    accountValues.setValue(PIN_STATE, state);
    return true;
  } catch {
    return false;
  }
}

/** pin must be the accepted PIN of account. This also clears the failure count. */
export async function storePinVerifier(
  dependencies: StorageDependencies,
  account: Account,
  pin: string,
): Promise<void> {
  const { pinId } = account;
  const verifier = pinId === null ? null : { pinId, digest: await computePinDigest(dependencies, pinId, pin) };
  storePinState(dependencies, { ...PIN_STATE.defaultValue, verifier });
}

/** Resolves to the account whose PIN matched, which is newer than account if the PIN was changed on another phone. */
export async function verifyPin(dependencies: Dependencies, account: Account, pin: string): Promise<Account> {
  const { accountValues, apiClient, clock } = dependencies;
  const now = clock.getCurrentTime();
  const state = accountValues.getValue(PIN_STATE);
  const { verifier, failureCount } = state;
  if (getRemainingDelayMs(state, now) > 0) {
    throw new ApiError('pin_attempts_exceeded', `The delay after failureCount=${failureCount} has not ended`);
  }

  const failedState = { verifier, failureCount: failureCount + 1, lastFailedAtMs: now.getTime() };
  const canVerifyOffline = verifier?.pinId === account.pinId && failureCount < MAX_OFFLINE_FAILURE_COUNT;
  // The failure is stored before the comparison, so ending the process does not undo it.
  if (canVerifyOffline && storePinState(dependencies, failedState)) {
    if ((await computePinDigest(dependencies, verifier.pinId, pin)) !== verifier.digest) {
      throw new ApiError('pin_wrong', 'pin does not match the stored verifier');
    }
    storePinState(dependencies, { ...PIN_STATE.defaultValue, verifier });
    return account;
  }

  try {
    const currentAccount = await apiClient.request('POST /v1/pin/verification', { body: { pin } });
    await storePinVerifier(dependencies, currentAccount, pin);
    return currentAccount;
  } catch (error) {
    if (hasErrorCode(error, 'pin_wrong')) storePinState(dependencies, failedState);
    throw error;
  }
}
