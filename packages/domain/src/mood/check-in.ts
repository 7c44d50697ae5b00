import { createJournalEntry, type JournalEntry } from '../journal/journal-entry.ts';
import { createRichText } from '../journal/rich-text.ts';

export const MOODS = ['happy', 'calm', 'grateful', 'okay', 'tired', 'anxious', 'sad', 'angry'] as const;
export type Mood = (typeof MOODS)[number];

export const MOOD_TAGS = ['exams', 'family', 'friends', 'sleep', 'future', 'body', 'love', 'other'] as const;
export type MoodTag = (typeof MOOD_TAGS)[number];

export const MOOD_NOTE_MAX_GRAPHEME_COUNT = 280;

export interface MoodEntry {
  mood: Mood;
  tags: MoodTag[];
  note: string;
}

/** One record holds both entries: they share its id and createdAt, and are stored together or not at all. */
export interface CheckIn {
  moodEntry: MoodEntry;
  journalEntry: JournalEntry;
}

/** The note is the text of the journal entry. An edit passes previousCheckIn, whose page keeps its other fields. */
export function createCheckIn({ mood, tags, note }: MoodEntry, previousCheckIn?: CheckIn): CheckIn {
  const moodEntry = { mood, tags: MOOD_TAGS.filter((tag) => tags.includes(tag)), note: note.trim() };
  const journalEntry = previousCheckIn?.journalEntry ?? createJournalEntry('', { kind: 'mood' });
  return { moodEntry, journalEntry: { ...journalEntry, body: createRichText(moodEntry.note) } };
}
