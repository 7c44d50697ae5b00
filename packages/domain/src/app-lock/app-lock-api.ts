import type { Account } from '../account/index.ts';
import type { Instant } from '../time/index.ts';

export interface PinConfirmation {
  /** The current PIN, or null when the account has none. */
  pin: string | null;
}

export interface SignedInDevice {
  id: string;
  name: string;
  signedInAt: Instant;
  /** Accurate to the lifetime of an access token. */
  lastActiveAt: Instant;
  isCurrent: boolean;
}

export interface AppLockApi {
  /** A newPin of null removes the PIN. */
  'PUT /v1/pin': { body: PinConfirmation & { newPin: string | null }; response: Account };
  'POST /v1/pin/verification': { body: PinConfirmation; response: Account };
  'POST /v1/pin/reset-code': { response: void };
  /** Starts the reset delay, or removes the PIN once the delay has ended. */
  'POST /v1/pin/reset': { body: { code: string }; response: Account };
  'DELETE /v1/pin/reset': { response: Account };
  'GET /v1/devices': { response: { devices: SignedInDevice[] } };
  'DELETE /v1/devices/:deviceId': { params: { deviceId: string }; response: void };
}

export const APP_LOCK_ERROR_STATUS = {
  pin_required: 400,
  pin_wrong: 400,
  pin_unacceptable: 400,
  pin_token_invalid: 400,
  pin_attempts_exceeded: 429,
} as const;
