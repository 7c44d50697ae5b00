import type { Account, ConsentAnswer, ConsentLinkPreview } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { findAccountByEmail, loadAccount } from '../account/account-repository.ts';
import { requireUsableLink, resolveLink, type LinkResolution } from '../links/link-tokens.ts';
import { PARENT_PAGE_MAIL_QUEUE } from '../parents/parent-page-links.ts';
import {
  findLinkByToken,
  type ConsentDecision,
  type ConsentLink,
  type ConsentLinkWithToken,
} from './consent-repository.ts';
import { lockCurrentLink, recordDecision } from './consent-service.ts';
import { ensureParentAccount } from './parent-account.ts';

function resolveConsentLink(
  context: ServerContext,
  executor: Executor,
  token: string,
): Promise<LinkResolution<ConsentLinkWithToken>> {
  return resolveLink(context, 'consent', token, (tokenHash) => findLinkByToken(executor, tokenHash));
}

async function loadParties(
  context: ServerContext,
  executor: Executor,
  link: ConsentLink,
): Promise<{ child: Account; parentEmail: string }> {
  const { account, dataKey } = await loadAccount(context, executor, link.childId);
  return { child: account, parentEmail: dataKey.decryptText(link.id, link.encryptedParentEmail) };
}

export async function previewConsentLink(context: ServerContext, token: string): Promise<ConsentLinkPreview> {
  const { database, region } = context;
  const { errorCode, link } = await resolveConsentLink(context, database, token);
  if (errorCode !== null) return { errorCode, language: link?.language ?? null };

  const { child, parentEmail } = await loadParties(context, database, link);
  const parent = await findAccountByEmail(context, database, parentEmail);
  return { errorCode, region, language: link.language, childName: child.displayName, isNameRequired: !parent };
}

/** Returns the child's name. Repeating the answer that is in effect succeeds and changes nothing. */
export function answerConsentRequest(
  context: ServerContext,
  token: string,
  answer: ConsentAnswer,
  method: ConsentDecision['method'],
): Promise<string> {
  const { decision } = answer;
  return context.database.transaction().execute(async (transaction) => {
    // The token names the child to lock. It is read again because another transaction may have held the lock.
    const childId = (await resolveConsentLink(context, transaction, token)).link?.childId;
    if (childId !== undefined) await lockCurrentLink(transaction, childId);
    const resolution = await resolveConsentLink(context, transaction, token);
    if (resolution.errorCode === 'link_used' && resolution.link?.status === decision) {
      return (await loadParties(context, transaction, resolution.link)).child.displayName;
    }

    const link = requireUsableLink(resolution);
    const parties = await loadParties(context, transaction, link);
    if (decision === 'declined') {
      await recordDecision(context, transaction, link, { decision, method });
      return parties.child.displayName;
    }

    if (!answer.isAdultConfirmed) throw new AppError('adult_confirmation_required', 'isAdultConfirmed must be true');
    const parentId = await ensureParentAccount(context, transaction, { ...parties, answer });
    await recordDecision(context, transaction, { ...link, parentId }, { decision, method });
    await context.jobs.enqueueJob(transaction, PARENT_PAGE_MAIL_QUEUE, { parentId });
    return parties.child.displayName;
  });
}
