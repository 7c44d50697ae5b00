import {
  DISPLAY_NAME_MAX_GRAPHEME_COUNT,
  ENTRY_KINDS,
  HANDWRITING_FONTS,
  PAPERS,
  type JournalEntry,
} from '@wellness/domain';
import Joi from 'joi';
import { createTextSchema } from '../../../http/schemas.ts';
import { attachmentListSchema } from './attachment-schema.ts';
import { richTextSchema } from './rich-text-schema.ts';

export const journalEntrySchema = Joi.object<JournalEntry, true>({
  kind: Joi.string().valid(...ENTRY_KINDS),
  promptId: Joi.number().integer().min(0).allow(null),
  body: richTextSchema,
  font: Joi.string().valid(...HANDWRITING_FONTS),
  paper: Joi.string().valid(...PAPERS),
  attachments: attachmentListSchema,
  isFavorite: Joi.boolean(),
  supporterName: createTextSchema(DISPLAY_NAME_MAX_GRAPHEME_COUNT).allow(null),
});
