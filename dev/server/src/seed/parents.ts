import { randomUUID } from 'node:crypto';
import type { Account } from '@wellness/domain';
import { loadAccount } from '@wellness/server/src/features/account/account-repository.ts';
import { findCurrentLink } from '@wellness/server/src/features/consent/consent-repository.ts';
import { saveConsentRequest } from '@wellness/server/src/features/consent/consent-request-service.ts';
import { recordDecision } from '@wellness/server/src/features/consent/consent-service.ts';
import { sendParentNote } from '@wellness/server/src/features/parents/parent-note-service.ts';
import type { ServerContext } from '@wellness/server/src/server-context.ts';

const DEMO_NOTES = ['Lights off soon, kanna. Dosa at eight!', 'Proud of you, whatever the marks say.'];

interface Family {
  parent: Account;
  child: Account;
}

/** Links parent to child with approved consent, and sends no e-mail. */
export function linkSampleFamily(context: ServerContext, { parent, child }: Family): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const request = { parentEmail: parent.email, language: parent.language };
    const id = await saveConsentRequest(
      context,
      transaction,
      await loadAccount(context, transaction, child.id),
      request,
    );
    const link = { id, childId: child.id, parentId: parent.id };
    await recordDecision(context, transaction, link, { decision: 'approved', method: 'email_link_in_browser' });
  });
}

export async function seedParents(context: ServerContext, family: Family): Promise<void> {
  const { parent, child } = family;
  // After the demo parent was erased, a developer may have had the child approved from another address.
  if ((await findCurrentLink(context.database, child.id))?.status === 'approved') return;
  await linkSampleFamily(context, family);
  for (const text of DEMO_NOTES) await sendParentNote(context, parent, child.id, { id: randomUUID(), text });
}
