import { DISPLAY_NAME_MAX_GRAPHEME_COUNT, type AccountChanges } from '@wellness/domain';
import Joi from 'joi';
import { createNameSchema, languageSchema, timeZoneSchema } from '../../http/schemas.ts';

export const displayNameSchema = createNameSchema(DISPLAY_NAME_MAX_GRAPHEME_COUNT);

export const accountChangesSchema = Joi.object<AccountChanges, true>({
  displayName: displayNameSchema.optional(),
  language: languageSchema.optional(),
  timeZone: timeZoneSchema.optional(),
}).min(1);
