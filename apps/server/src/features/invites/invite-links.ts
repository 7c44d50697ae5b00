import type { InvitePreview } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { loadAccount } from '../account/account-repository.ts';
import { requireUsableLink, resolveLink, type LinkResolution } from '../links/link-tokens.ts';
import type { InviteRow } from './invite-repository.ts';

interface InviteLink {
  kind: 'invite' | 'join';
  token: string;
}

/** Inside a transaction, locks the invite until it ends. */
export function resolveInvite(
  context: ServerContext,
  executor: Executor,
  { kind, token }: InviteLink,
): Promise<LinkResolution<InviteRow>> {
  return resolveLink(context, kind, token, async (tokenHash) => {
    const row = await executor
      .selectFrom('invites')
      .innerJoin('users', 'users.id', 'invites.userId')
      .selectAll('invites')
      .select('users.state as inviterState')
      .where('tokenHash', '=', tokenHash)
      .forUpdate('invites')
      .executeTakeFirst();
    if (row === undefined) return undefined;
    // A used link reads the same whatever the inviter does afterwards, so it never reveals a rejection.
    if (row.usedAt !== null) return { ...row, revokedAt: null };
    return row.inviterState === 'active' ? row : { ...row, revokedAt: context.clock.getCurrentTime() };
  });
}

/** Changes nothing. */
export async function previewInvite<Details>(
  context: ServerContext,
  inviteLink: InviteLink,
  loadDetails: (invite: InviteRow) => Promise<Details>,
): Promise<InvitePreview<Details>> {
  const resolution = await resolveInvite(context, context.database, inviteLink);
  if (resolution.errorCode !== null) {
    return { errorCode: resolution.errorCode, language: resolution.link?.language ?? null };
  }
  const invite = resolution.link;
  const { account } = await loadAccount(context, context.database, invite.userId);
  const details = await loadDetails(invite);
  return {
    ...details,
    errorCode: null,
    language: invite.language,
    region: context.region,
    inviterName: account.displayName,
  };
}

/** Marks the invite as used. Returns null when the same submission has used it already. */
export async function consumeInvite(
  context: ServerContext,
  transaction: Executor,
  inviteLink: InviteLink,
  submission: string,
): Promise<InviteRow | null> {
  const resolution = await resolveInvite(context, transaction, inviteLink);
  const submissionHash = context.contentCipher.computeKeyedHash(`invite:${resolution.link?.id ?? ''}`, submission);
  if (resolution.link?.submissionHash?.equals(submissionHash)) return null;

  const invite = requireUsableLink(resolution);
  await transaction
    .updateTable('invites')
    .set({ usedAt: context.clock.getCurrentTime(), submissionHash })
    .where('id', '=', invite.id)
    .execute();
  return invite;
}
