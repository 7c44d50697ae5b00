import type { Account, BirthDate, CountryCode, Language, SubdivisionCode } from '../account/index.ts';
import type { Instant } from '../time/index.ts';

export const SIGN_IN_CODE_LENGTH = 6;

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface DeviceSession {
  tokens: SessionTokens;
  account: Account;
}

export interface SignUpProfile extends BirthDate {
  displayName: string;
  /** A parent account is created by approving a consent request. A supporter must be an adult. */
  role: 'youth' | 'supporter';
  countryCode: CountryCode;
  subdivisionCode: SubdivisionCode | null;
  timeZone: string;
  language: Language;
}

export interface CodeRequest {
  email: string;
  language: Language;
}

export interface SignInRequest {
  email: string;
  code: string;
  deviceName: string;
}

export interface SignUpRequest {
  signUpToken: string;
  profile: SignUpProfile;
  dataConsentVersion: number;
  deviceName: string;
}

export interface PinChallenge {
  /** Proves that the e-mail code was right. */
  pinToken: string;
  pinResetAt: Instant | null;
}

export interface PinResetRequest {
  pinToken: string;
  deviceName: string;
}

export interface PinSignInRequest extends PinResetRequest {
  pin: string;
}

export type AccountSignInResult =
  ({ status: 'signed_in' } & DeviceSession) | ({ status: 'pin_required' } & PinChallenge);

export type SignInResult = AccountSignInResult | { status: 'no_account'; signUpToken: string };

export interface AuthApi {
  'POST /v1/auth/code': { body: CodeRequest; response: { resendAfterSeconds: number } };
  'POST /v1/auth/sign-in': { body: SignInRequest; response: SignInResult };
  'POST /v1/auth/pin': { body: PinSignInRequest; response: DeviceSession };
  /** Starts the reset delay, or removes the PIN and signs in once the delay has ended. */
  'POST /v1/auth/pin-reset': { body: PinResetRequest; response: AccountSignInResult };
  'POST /v1/auth/sign-up': { body: SignUpRequest; response: DeviceSession };
  'POST /v1/auth/refresh': { body: { refreshToken: string }; response: SessionTokens };
  'POST /v1/auth/sign-out': { response: void };
}

export const AUTH_ERROR_STATUS = {
  email_invalid: 400,
  code_wrong: 400,
  code_expired: 400,
  code_used: 400,
  code_attempts_exceeded: 429,
  sign_up_token_invalid: 400,
  age_below_minimum: 400,
  region_mismatch: 400,
  mail_unavailable: 503,
  /** The access token is missing, malformed or expired. The phone refreshes it and repeats the request. */
  access_token_invalid: 401,
  /** The device session expired or was ended. The user must sign in again. */
  session_ended: 401,
  /** A restored backup lacks the device session, so it may lack records too. The phone keeps all of its data. */
  session_lost: 401,
} as const;
