import { ACCOUNT_ERROR_STATUS, type AccountApi } from './account/index.ts';
import { AFFIRMATIONS_ERROR_STATUS, type AffirmationsApi } from './affirmations/index.ts';
import { APP_LOCK_ERROR_STATUS, type AppLockApi } from './app-lock/index.ts';
import { ATTACHMENTS_ERROR_STATUS, type AttachmentsApi } from './attachments/index.ts';
import { AUTH_ERROR_STATUS, type AuthApi } from './auth/index.ts';
import { CHAT_ERROR_STATUS, type ChatApi } from './chat/index.ts';
import { CONSENT_ERROR_STATUS, type ConsentApi } from './consent/index.ts';
import { CONTACTS_ERROR_STATUS, type ContactsApi } from './contacts/index.ts';
import { CRISIS_ERROR_STATUS, type CrisisApi } from './crisis/index.ts';
import { DATA_EXPORT_ERROR_STATUS, type DataExportApi } from './data-export/index.ts';
import { DELETION_ERROR_STATUS, type DeletionApi } from './deletion/index.ts';
import type { InvitesApi } from './invites/index.ts';
import { LINK_ERROR_STATUS } from './links/index.ts';
import { NOTIFICATIONS_ERROR_STATUS, type NotificationsApi } from './notifications/index.ts';
import { PARENTS_ERROR_STATUS, type ParentsApi } from './parents/index.ts';
import { PREMIUM_ERROR_STATUS, type PremiumApi } from './premium/index.ts';
import { SHARED_BOOKS_ERROR_STATUS, type SharedBooksApi } from './shared-books/index.ts';
import { SUPPORTERS_ERROR_STATUS, type SupportersApi } from './supporters/index.ts';
import { SYNC_ERROR_STATUS, type SyncApi } from './sync/index.ts';

/** Every JSON route, keyed by `METHOD path`. An entry has response, and any of params, query and body. */
export type Api = AccountApi &
  AffirmationsApi &
  AppLockApi &
  AttachmentsApi &
  AuthApi &
  ChatApi &
  ConsentApi &
  ContactsApi &
  CrisisApi &
  DataExportApi &
  DeletionApi &
  InvitesApi &
  NotificationsApi &
  ParentsApi &
  PremiumApi &
  SharedBooksApi &
  SupportersApi &
  SyncApi;

export type ApiRoute = keyof Api;
export type ApiInput<Route extends ApiRoute> = Omit<Api[Route], 'response'>;
export type ApiResponse<Route extends ApiRoute> = Api[Route]['response'];

export const HTTP_STATUS_BY_ERROR_CODE = {
  request_invalid: 400,
  request_malformed: 400,
  forbidden: 403,
  not_found: 404,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...ACCOUNT_ERROR_STATUS,
  ...AFFIRMATIONS_ERROR_STATUS,
  ...APP_LOCK_ERROR_STATUS,
  ...ATTACHMENTS_ERROR_STATUS,
  ...AUTH_ERROR_STATUS,
  ...CHAT_ERROR_STATUS,
  ...CONSENT_ERROR_STATUS,
  ...CONTACTS_ERROR_STATUS,
  ...CRISIS_ERROR_STATUS,
  ...DATA_EXPORT_ERROR_STATUS,
  ...DELETION_ERROR_STATUS,
  ...LINK_ERROR_STATUS,
  ...NOTIFICATIONS_ERROR_STATUS,
  ...PARENTS_ERROR_STATUS,
  ...PREMIUM_ERROR_STATUS,
  ...SHARED_BOOKS_ERROR_STATUS,
  ...SUPPORTERS_ERROR_STATUS,
  ...SYNC_ERROR_STATUS,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** The phone translates code. message is for developers and holds no user content. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
}
