import { MOOD_NOTE_MAX_GRAPHEME_COUNT, MOOD_TAGS, MOODS, type CheckIn, type MoodEntry } from '@wellness/domain';
import Joi from 'joi';
import { createTextSchema } from '../../../http/schemas.ts';
import { journalEntrySchema } from './journal-entry-schema.ts';

export const checkInSchema = Joi.object<CheckIn, true>({
  moodEntry: Joi.object<MoodEntry, true>({
    mood: Joi.string().valid(...MOODS),
    tags: Joi.array()
      .max(MOOD_TAGS.length)
      .items(
        Joi.string()
          .valid(...MOOD_TAGS)
          .optional(),
      ),
    note: createTextSchema(MOOD_NOTE_MAX_GRAPHEME_COUNT).allow(''),
  }),
  journalEntry: journalEntrySchema,
});
