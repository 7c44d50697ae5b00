import { randomUUID } from 'node:crypto';
import { createJournalEntry, DAY_MS, getLocalDate, type Account } from '@wellness/domain';
import { loadAccount } from '@wellness/server/src/features/account/account-repository.ts';
import { createInvite, getInviteList } from '@wellness/server/src/features/invites/invite-service.ts';
import { saveBook } from '@wellness/server/src/features/shared-books/book-service.ts';
import { approveJoinRequest, requestToJoin } from '@wellness/server/src/features/shared-books/join-service.ts';
import { submitSupporterNote } from '@wellness/server/src/features/supporters/supporter-note-service.ts';
import { createUserRecords } from '@wellness/server/src/features/sync/create-user-records.ts';
import type { ServerContext } from '@wellness/server/src/server-context.ts';

const DEMO_NOTE =
  'You explained optics to me three times and never once sighed. Whatever happens on Monday, chai is on me.';

/** Oldest first, one a day. */
const DEMO_ENTRIES = [
  { author: 'supporter', text: 'The jasmine you planted has flowered. Eleven buds. I counted twice.' },
  { author: 'student', text: 'Hostel rasam is just warm water with opinions. Send me yours, with real measurements?' },
  { author: 'supporter', text: 'Two tomatoes, a lime-sized ball of tamarind, and pepper until it smells like Sunday.' },
] as const;

async function createInviteToken(
  context: ServerContext,
  inviterId: string,
  name: string,
  bookId: string | null,
): Promise<string> {
  const inviter = await loadAccount(context, context.database, inviterId);
  const id = randomUUID();
  await createInvite(context, inviter, { id, name, language: 'en', bookId });
  const { invites } = await getInviteList(context, inviter);
  const token = invites
    .find((invite) => invite.id === id)
    ?.url.split('/')
    .at(-1);
  if (token === undefined) throw new Error(`The invite with id=${id} was not stored`);
  return token;
}

/** Gives student a note that awaits approval, and a book that they share with supporter. */
export async function seedSharing(
  context: ServerContext,
  accounts: Record<'student' | 'supporter', Account>,
): Promise<void> {
  const { student, supporter } = accounts;
  await submitSupporterNote(context, await createInviteToken(context, student.id, 'Riya', null), DEMO_NOTE);

  const bookId = randomUUID();
  await saveBook(context, { bookId, userId: student.id }, { title: 'Family table', type: 'family', cover: 'stones' });
  await requestToJoin(
    context,
    supporter.id,
    await createInviteToken(context, student.id, supporter.displayName, bookId),
  );
  await approveJoinRequest(context, student.id, { bookId, userId: supporter.id });

  for (const [index, { author, text }] of DEMO_ENTRIES.entries()) {
    const time = new Date(context.clock.getCurrentTime().getTime() - (DEMO_ENTRIES.length - index) * DAY_MS);
    const dates = { createdAt: time.toISOString(), localDate: getLocalDate(time, student.timeZone) };
    await createUserRecords(context, accounts[author].id, [
      { type: 'journal_entry', bookId, data: createJournalEntry(text), ...dates },
    ]);
  }
}
