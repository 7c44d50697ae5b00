import { normalizeSearchText, type JournalEntry, type Mood } from '@wellness/domain';
import type { RecordKey } from '../../../data/records/record-key';
import type { RecordReader } from '../../../data/records/record-reader';
import { getRecordEntry, getWrittenText, readJournalRecord, type JournalRecord } from '../journal-records';
import { visitInTimeSlices } from './time-slices';

export const PAGE_FILTERS = ['all', 'favorite', 'mood', 'photo', 'voice', 'drawing', 'prompt', 'supporter'] as const;
export type PageFilter = (typeof PAGE_FILTERS)[number];

export interface SearchCriteria {
  /** From parseSearchTerms. A record must contain all of them. */
  terms: readonly string[];
  filter: PageFilter;
  mood: Mood | null;
}

interface SearchDocument {
  key: RecordKey;
  normalizedText: string;
  filters: PageFilter[];
  mood: Mood | null;
}

/** It is kept in memory only, and only while the list is open. */
interface SearchIndex {
  documents: SearchDocument[];
  unreadableCount: number;
}

interface IndexSource {
  store: RecordReader;
  keys: readonly RecordKey[];
  /** The translated text that a record shows beside the user's own, such as its prompt or mood. */
  getRecordTitle: (record: JournalRecord) => string;
}

export function matchesFilter({ kind, isFavorite, attachments }: JournalEntry, filter: PageFilter): boolean {
  if (filter === 'all') return true;
  if (filter === 'favorite') return isFavorite;
  return kind === filter || attachments.some((attachment) => attachment.kind === filter);
}

export async function buildSearchIndex(
  { store, keys, getRecordTitle }: IndexSource,
  signal: AbortSignal,
): Promise<SearchIndex> {
  const index: SearchIndex = { documents: [], unreadableCount: 0 };
  await visitInTimeSlices(keys, signal, (key) => {
    try {
      const record = readJournalRecord(store, key.id);
      if (record === null) return;
      index.documents.push({
        key,
        normalizedText: normalizeSearchText(`${getRecordTitle(record)}\n${getWrittenText(record)}`),
        filters: PAGE_FILTERS.filter((filter) => matchesFilter(getRecordEntry(record), filter)),
        mood: record.type === 'check_in' ? record.data.moodEntry.mood : null,
      });
    } catch {
      index.unreadableCount += 1;
    }
  });
  return index;
}

export async function findMatchingKeys(
  { documents }: SearchIndex,
  { terms, filter, mood }: SearchCriteria,
  signal: AbortSignal,
): Promise<RecordKey[]> {
  const keys: RecordKey[] = [];
  function addKeyIfMatching(document: SearchDocument): void {
    const isCandidate =
      (filter === 'all' || document.filters.includes(filter)) && (mood === null || document.mood === mood);
    if (isCandidate && terms.every((term) => document.normalizedText.includes(term))) keys.push(document.key);
  }
  await visitInTimeSlices(documents, signal, addKeyIfMatching, { itemsPerClockRead: 32 });
  return keys;
}
