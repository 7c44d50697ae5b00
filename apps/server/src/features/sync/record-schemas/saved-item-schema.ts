import { SAVED_ITEM_KINDS, type SavedItem } from '@wellness/domain';
import Joi from 'joi';
import { createTextSchema } from '../../../http/schemas.ts';

const TEXT_MAX_GRAPHEME_COUNT = 500;

export const savedItemSchema = Joi.object<SavedItem, true>({
  kind: Joi.string().valid(...SAVED_ITEM_KINDS),
  itemId: Joi.string().max(64),
  text: createTextSchema(TEXT_MAX_GRAPHEME_COUNT).allow(null),
});
