import type { Account } from './account.ts';

export type AccountChanges = Partial<Pick<Account, 'displayName' | 'language' | 'timeZone'>>;

export interface AccountApi {
  'GET /v1/account': { response: Account };
  'PATCH /v1/account': { body: AccountChanges; response: Account };
}

export const ACCOUNT_ERROR_STATUS = {
  consent_required: 403,
  account_deleted: 403,
} as const;
