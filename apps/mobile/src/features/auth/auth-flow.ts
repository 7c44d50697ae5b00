import type { Country, PinChallenge, Region, SignUpProfile } from '@wellness/domain';
import { create } from 'zustand';
import type { EnteredProfile, ProfileForm } from './profile-form';

export interface CodeRecipient {
  email: string;
  region: Region;
}

export interface SentCode extends CodeRecipient {
  sentAtMs: number;
  resendAtMs: number;
}

/** What the user has entered on the signed-out screens. No part of it is in a route parameter. */
export interface AuthFlow {
  /** Null until the user changes a field. */
  profileForm: ProfileForm | null;
  /** A valid profile at or above the minimum age. */
  profile: EnteredProfile | null;
  /** Submitting the profile and opening sign-in both clear it. */
  hasDataConsent: boolean;
  /** Null until the user changes the device's country. */
  signInCountry: Country | null;
  emailText: string;
  sentCode: SentCode | null;
  /** Proves that the user owns sentCode.email, which has no account in sentCode.region. */
  signUpToken: string | null;
  /** The shared-book link that sent the user here. It reopens once the account is active. */
  joinToken: string | null;
  role: SignUpProfile['role'];
  /** Set after the right code for an account that has a PIN. */
  pinChallenge: PinChallenge | null;
  /** The result of deleting the account. Welcome shows it until the user opens another screen. */
  deletionMessage: string | null;
}

export const useAuthFlow = create<AuthFlow>(() => ({
  profileForm: null,
  profile: null,
  hasDataConsent: false,
  signInCountry: null,
  emailText: '',
  sentCode: null,
  signUpToken: null,
  joinToken: null,
  role: 'youth',
  pinChallenge: null,
  deletionMessage: null,
}));

export function resetAuthFlow(): void {
  useAuthFlow.setState(useAuthFlow.getInitialState());
}
