import type { Attachment } from '@wellness/domain';
import Joi from 'joi';
import { uuidSchema } from '../../../http/schemas.ts';

const MAX_ATTACHMENT_COUNT = 6;

const attachmentSchema = Joi.object<Attachment, true>({
  id: uuidSchema,
  kind: Joi.string().valid('photo', 'drawing', 'voice'),
});

export const attachmentListSchema = Joi.array().max(MAX_ATTACHMENT_COUNT).items(attachmentSchema.optional());
