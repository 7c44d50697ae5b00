import { createCheckIn, createJournalEntry, parseSearchTerms } from '@wellness/domain';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { JOURNAL_RECORD_TYPES } from '../../../src/features/journal/journal-records';
import { buildSearchIndex, findMatchingKeys } from '../../../src/features/journal/search/search-index';
import { visitInTimeSlices } from '../../../src/features/journal/search/time-slices';
import { ObservedStorage, openStore } from '../records/record-fixtures';

const { signal } = new AbortController();

const createEntry = (id, text, fields) => ({ type: 'journal_entry', id, data: createJournalEntry(text, fields) });
const createMood = (mood, note = '') => ({ type: 'check_in', id: mood, data: createCheckIn({ mood, tags: [], note }) });

function buildIndex(store, getRecordTitle = () => '') {
  return buildSearchIndex({ store, keys: store.listKeys(JOURNAL_RECORD_TYPES), getRecordTitle }, signal);
}

async function findIds(records, { query = '', filter = 'all', mood = null, getRecordTitle }) {
  const store = openStore();
  store.saveRecords(records);
  const criteria = { terms: parseSearchTerms(query), filter, mood };
  return (await findMatchingKeys(await buildIndex(store, getRecordTitle), criteria, signal)).map(({ id }) => id);
}

describe('search', () => {
  const SCRIPT_CASES = [
    ['latin', 'The Exams start soon', 'exam'],
    ['devanagari', 'कल परीक्षा है', 'परीक्षा'],
    ['tamil', 'நாளை தேர்வுகள் தொடங்கும்', 'தேர்வு'],
    ['telugu', 'రేపు పరీక్షలు ఉన్నాయి', 'పరీక్ష'],
    ['kannada', 'ನಾಳೆ ಪರೀಕ್ಷೆಗಳು ಇವೆ', 'ಪರೀಕ್ಷೆ'],
    ['bengali', 'কাল পরীক্ষার দিন', 'পরীক্ষা'],
  ];

  it.each(SCRIPT_CASES)('finds a word stem in %s script', async (script, _text, query) => {
    const records = SCRIPT_CASES.map(([id, text]) => createEntry(id, text));
    expect(await findIds(records, { query })).toEqual([script]);
  });

  it('requires every term, in any order', async () => {
    const records = [createEntry('both', 'Riya came for चाय'), createEntry('one', 'Riya called')];
    expect(await findIds(records, { query: 'चाय riya' })).toEqual(['both']);
  });

  it('treats pattern characters as text', async () => {
    const records = [createEntry('literal', 'a.*b ('), createEntry('other', 'a and b')];
    expect(await findIds(records, { query: 'a.*b (' })).toEqual(['literal']);
  });

  it('finds the note of a check-in', async () => {
    expect(await findIds([createMood('calm', 'Slept well'), createMood('sad')], { query: 'slept' })).toEqual(['calm']);
  });

  it('finds a photo caption', async () => {
    const records = [createEntry('photo', '', { attachments: [{ kind: 'photo', caption: 'The walk home' }] })];
    expect(await findIds(records, { query: 'walk' })).toEqual(['photo']);
  });

  it('finds the translated title of a record', async () => {
    expect(await findIds([createMood('calm')], { query: 'शांत', getRecordTitle: () => 'शांत' })).toEqual(['calm']);
  });

  it.each(['favorite', 'photo', 'voice', 'drawing', 'prompt', 'supporter'])('filters by %s', async (filter) => {
    const records = [
      createEntry('favorite', '', { isFavorite: true }),
      ...['photo', 'voice', 'drawing'].map((kind) => createEntry(kind, '', { attachments: [{ kind }] })),
      ...['free', 'prompt', 'supporter'].map((kind) => createEntry(kind, '', { kind })),
    ];
    expect(await findIds(records, { filter })).toEqual([filter]);
  });

  it('filters check-ins by mood', async () => {
    expect(await findIds([createMood('calm'), createMood('sad')], { filter: 'mood', mood: 'sad' })).toEqual(['sad']);
  });

  it('counts a malformed record and indexes the others', async () => {
    const storage = new ObservedStorage();
    openStore(storage).saveRecords([createEntry('malformed', 'a'), createEntry('intact', 'b')]);
    storage.setString(
      storage.listKeys().find((key) => key.includes('/malformed/')),
      '{',
    );
    expect(await buildIndex(openStore(storage))).toMatchObject({
      documents: [{ key: { id: 'intact' } }],
      unreadableCount: 1,
    });
  });
});

describe('visitInTimeSlices', () => {
  afterEach(() => vi.restoreAllMocks());

  /** Each item takes 5 ms. */
  function visitSlowItems(events, abortSignal, options) {
    vi.spyOn(performance, 'now').mockImplementation(() => events.length * 5);
    return visitInTimeSlices(['a', 'b', 'c'], abortSignal, (item) => events.push(item), options);
  }

  it('lets a waiting event run after 8 ms of work', async () => {
    const events = [];
    setTimeout(() => events.push('tap'), 0);
    await visitSlowItems(events, signal);
    expect(events).toEqual(['a', 'b', 'tap', 'c']);
  });

  it('yields only after a multiple of itemsPerClockRead items', async () => {
    const events = [];
    setTimeout(() => events.push('tap'), 0);
    await visitSlowItems(events, signal, { itemsPerClockRead: 3 });
    expect(events).toEqual(['a', 'b', 'c']);
  });

  it('stops after the current slice when aborted', async () => {
    const events = [];
    await expect(visitSlowItems(events, AbortSignal.abort())).rejects.toThrow('aborted');
    expect(events).toEqual(['a', 'b']);
  });
});
