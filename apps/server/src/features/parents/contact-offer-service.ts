import { DAY_MS } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';
import type { RateLimit } from '../../database/rate-limiter.ts';
import type { ServerContext } from '../../server-context.ts';
import type { DataOwner } from '../account/account-repository.ts';
import { removeOfferedContact } from '../contacts/contact-service.ts';
import { deleteContactOffer, findOfferedPhoneNumber, insertContactOffer } from './contact-offer-repository.ts';
import type { ParentChildIds } from './parents-tables.ts';

const OFFERS_PER_CHILD: RateLimit = { name: 'contact-offers-per-child', maxCount: 10, windowMs: DAY_MS };

/** Returns nothing, so that no response can reveal whether the child had added the contact. */
export async function withdrawContactOffer(
  { notifier }: Pick<ServerContext, 'notifier'>,
  transaction: Executor,
  ids: ParentChildIds,
): Promise<void> {
  await deleteContactOffer(transaction, ids);
  if (await removeOfferedContact(transaction, ids)) {
    await notifier.notifyUser(transaction, {
      userId: ids.childId,
      kind: 'contact_offer_withdrawn',
      subjectId: ids.parentId,
    });
  }
}

/** An offer with another phoneNumber withdraws the earlier one, because only the child changes their contacts. */
export async function saveContactOffer(
  context: Pick<ServerContext, 'notifier' | 'rateLimiter'>,
  transaction: Executor,
  parent: DataOwner,
  { childId, phoneNumber }: { childId: string; phoneNumber: string },
): Promise<void> {
  if ((await findOfferedPhoneNumber(transaction, parent, childId)) === phoneNumber) return;
  await context.rateLimiter.consumeQuota(transaction, OFFERS_PER_CHILD, `${parent.userId}:${childId}`);
  await withdrawContactOffer(context, transaction, { childId, parentId: parent.userId });
  await insertContactOffer(transaction, parent, childId, phoneNumber);
  await context.notifier.notifyUser(transaction, { userId: childId, kind: 'contact_offer', subjectId: parent.userId });
}
