import { EXAM_DATE_KINDS, EXAM_NAME_MAX_GRAPHEME_COUNT, type ExamDate } from '@wellness/domain';
import Joi from 'joi';
import { createTextSchema, localDateSchema } from '../../../http/schemas.ts';

export const examDateSchema = Joi.object<ExamDate, true>({
  kind: Joi.string().valid(...EXAM_DATE_KINDS),
  name: createTextSchema(EXAM_NAME_MAX_GRAPHEME_COUNT).allow(''),
  date: localDateSchema,
});
