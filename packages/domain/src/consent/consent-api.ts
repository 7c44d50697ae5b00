import type { AccountState, Language, Region } from '../account/index.ts';
import type { LinkErrorCode } from '../links/index.ts';
import type { Instant } from '../time/index.ts';

export const CONSENT_LINK_LIFETIME_DAY_COUNT = 7;
export const UNAPPROVED_ACCOUNT_RETENTION_DAY_COUNT = 30;

export type ConsentStatus = 'requested' | 'approved' | 'declined' | 'revoked';

export interface ConsentRequestInput {
  parentEmail: string;
  /** The parent's language. */
  language: Language;
}

export interface ConsentRequest extends ConsentRequestInput {
  status: ConsentStatus | 'expired';
}

export interface ConsentOverview {
  accountState: AccountState;
  request: ConsentRequest | null;
  /** Null for an account that is active or was approved before. */
  purgeAt: Instant | null;
}

export interface OpenConsentLink {
  errorCode: null;
  language: Language;
  region: Region;
  childName: string;
  /** False when the parent already has an account. */
  isNameRequired: boolean;
}

/** An unusable link is a result and not an error, so that it can be explained in the parent's language. */
export type ConsentLinkPreview = OpenConsentLink | { errorCode: LinkErrorCode; language: Language | null };

export interface ConsentAnswer {
  decision: 'approved' | 'declined';
  isAdultConfirmed: boolean;
  /** parentName and language apply only to a new parent account. */
  parentName: string;
  language: Language;
}

export interface ConsentApi {
  'GET /v1/consent': { response: ConsentOverview };
  /** Sends, resends or readdresses the request. */
  'POST /v1/consent/requests': { body: ConsentRequestInput; response: ConsentOverview };
  'GET /v1/consent-links/:token': { params: { token: string }; response: ConsentLinkPreview };
  'POST /v1/consent-links/:token': { params: { token: string }; body: ConsentAnswer; response: void };
}

export const CONSENT_ERROR_STATUS = {
  parent_email_is_own: 400,
  parent_name_invalid: 400,
  adult_confirmation_required: 400,
  parent_not_adult: 403,
  parent_account_deleted: 409,
} as const;
