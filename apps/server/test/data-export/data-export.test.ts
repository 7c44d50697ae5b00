import { createJournalEntry, EXPORT_SECTIONS } from '@wellness/domain';
import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';
import { SECTION_DEFINITIONS } from '../../src/features/data-export/export-sections.ts';
import { createUserRecords } from '../../src/features/sync/create-user-records.ts';
import { sendMessage } from '../chat/chat-fixtures.ts';
import { createFamilyFlow } from '../support/family-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const EXCLUSION_REASON_BY_TABLE = {
  accessCodes: 'No user data: a school’s code and seat totals',
  affirmations: 'No user data: generated for everyone',
  crisisReferrals: 'No user data: anonymous totals',
  kyselyMigration: 'No user data: schema history',
  kyselyMigrationLock: 'No user data: schema history',
  syncEpoch: 'No user data: one value per database',
  consentTokens: 'Credentials',
  parentPageTokens: 'Credentials',
  emailCodes: 'Credentials',
  dataKeys: 'Encryption keys; the export holds the decrypted content',
  pinFailures: 'Attempt counters',
  rateLimitCounters: 'Attempt counters under hashed keys',
  syncCounters: 'The sync cursor and upload quota',
  pendingFileDeletions: 'Has rows only for accounts that no longer exist',
};

const server = await createTestServer();
const { createFamily } = createFamilyFlow(server);
afterAll(server.close);

const startExport = (user, pin = null) => user.request('POST /v1/exports', { body: { pin } });

async function readExport(user, sections = EXPORT_SECTIONS) {
  const { exportToken } = await startExport(user);
  const itemsBySection = Object.fromEntries(sections.map((section) => [section, []]));
  for (const section of sections) {
    let cursor = null;
    do {
      const page = await user.request('POST /v1/exports/pages', { body: { exportToken, section, cursor } });
      itemsBySection[section].push(...page.items);
      cursor = page.nextCursor;
    } while (cursor !== null);
  }
  return itemsBySection;
}

function createEntries({ userId }, texts) {
  const times = { localDate: '2027-08-01', createdAt: '2027-08-01T10:00:00.000Z' };
  return createUserRecords(
    server.context,
    userId,
    texts.map((text) => ({ type: 'journal_entry', data: createJournalEntry(text), ...times })),
  );
}

describe('the database catalogue', () => {
  it('has no table that is neither exported nor excluded with a reason', async () => {
    const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(server.database);
    const tableNames = rows.map(({ tablename }) => tablename.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));
    const exportedNames = new Set(Object.values(SECTION_DEFINITIONS).flatMap((section) => section.tableNames));
    expect(tableNames.sort()).toEqual([...exportedNames, ...Object.keys(EXCLUSION_REASON_BY_TABLE)].sort());
  });
});

describe('an export', () => {
  it('holds the decrypted data of a child whose consent was withdrawn', async () => {
    const { child, sendNote, offerContact, setConsent } = await createFamily();
    await createEntries(child, ['Fog']);
    await sendMessage(child, 'I feel hopeless');
    await sendNote('Proud of you');
    await offerContact();
    await child.request('POST /v1/parent-link/contact');
    await setConsent(false);
    expect(await readExport(child)).toMatchObject({
      account: [{ email: child.account.email, state: 'pending_consent', areNotesMuted: false }],
      records: [{ data: createJournalEntry('Fog') }],
      'chat-messages': [{ text: 'I feel hopeless' }],
      'crisis-events': [{ source: 'chat' }],
      'emergency-contacts': [{ phoneNumber: '+919876543210' }],
      'consent-decisions': [{ decision: 'approved' }, { decision: 'revoked' }],
      'notes-from-home': [{ text: 'Proud of you' }],
      devices: [{ isCurrent: true }],
    });
  });

  it('holds nothing of other users', async () => {
    const { child, sendNote } = await createFamily();
    await Promise.all([createEntries(child, ['Fog']), sendMessage(child, 'I feel hopeless'), sendNote('Hello')]);
    const sections = Object.entries(await readExport(await server.createUser({ role: 'supporter', age: 30 })));
    const counts = sections.filter(([, items]) => items.length > 0).map(([section, items]) => [section, items.length]);
    expect(Object.fromEntries(counts)).toEqual({ account: 1, 'shared-journals': 1, devices: 1 });
  });

  it('is the same for a parent whatever the child chooses', async () => {
    const { parent, child, sendNote, offerContact } = await createFamily();
    await sendNote('Proud of you');
    const [{ id: noteId }] = (await child.request('GET /v1/parent-notes')).notes;
    await offerContact();
    const exportBefore = await readExport(parent);
    await child.request('POST /v1/parent-link/contact');
    await child.request('DELETE /v1/parent-notes/:noteId', { params: { noteId } });
    await child.request('PUT /v1/parent-notes/mute', { body: { isMuted: true } });
    expect(await readExport(parent)).toEqual(exportBefore);
  });

  it('lists a parent’s note that was sent while the child had muted notes', async () => {
    const { parent, child, sendNote } = await createFamily();
    await child.request('PUT /v1/parent-notes/mute', { body: { isMuted: true } });
    await sendNote('Proud of you');
    expect((await readExport(parent, ['sent-notes']))['sent-notes']).toHaveLength(1);
  });

  it.each([
    ['row', Array(501).fill('Fog')],
    ['size', Array(30).fill('a'.repeat(90_000))],
  ])('holds each record once when pages end at the %s limit', async (_, texts) => {
    const user = await server.createUser();
    await createEntries(user, texts);
    expect((await readExport(user, ['records'])).records).toHaveLength(texts.length);
  });

  it.each([
    [null, 'pin_required'],
    ['905172', 'pin_wrong'],
  ])('refuses pin=%s when a PIN is set', async (pin, code) => {
    const user = await server.createUser();
    await user.request('PUT /v1/pin', { body: { pin: null, newPin: '482913' } });
    await expect(startExport(user, pin)).rejects.toMatchObject({ code });
  });

  it('refuses a token from another device session', async () => {
    const user = await server.createUser();
    const body = { ...(await startExport(await server.signIn(user.account))), section: 'account', cursor: null };
    await expect(user.request('POST /v1/exports/pages', { body })).rejects.toMatchObject({ code: 'export_expired' });
  });

  it.each(['records', 'chat-messages'])('refuses a malformed cursor for %s', async (section) => {
    const user = await server.createUser();
    const body = { ...(await startExport(user)), section, cursor: 'next' };
    await expect(user.request('POST /v1/exports/pages', { body })).rejects.toMatchObject({ code: 'request_invalid' });
  });
});
