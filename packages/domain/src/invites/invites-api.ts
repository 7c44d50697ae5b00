import type { Language, Region } from '../account/index.ts';
import type { LinkErrorCode } from '../links/index.ts';
import type { Instant } from '../time/index.ts';

export const INVITE_VALIDITY_DAY_COUNT = 7;

export interface InviteInput {
  id: string;
  /** Who the invite is for. Only its creator sees this. */
  name: string;
  /** The language in which the link opens. */
  language: Language;
  /** The shared book to join, or null for an invite to leave a note. */
  bookId: string | null;
}

export interface Invite extends InviteInput {
  url: string;
  status: 'open' | 'used' | 'expired';
  expiresAt: Instant;
}

export interface InviteList {
  /** Newest first, without revoked invites. */
  invites: Invite[];
}

/** What the holder of a link learns before using it. */
export type InvitePreview<Details = object> =
  | ({ errorCode: null; language: Language; region: Region; inviterName: string } & Details)
  | { errorCode: LinkErrorCode; language: Language | null };

export interface InvitesApi {
  'GET /v1/invites': { response: InviteList };
  'POST /v1/invites': { body: InviteInput; response: InviteList };
  'DELETE /v1/invites/:inviteId': { params: { inviteId: string }; response: InviteList };
}
