import {
  BOOK_COVERS,
  BOOK_REPORT_REASONS,
  BOOK_TITLE_MAX_GRAPHEME_COUNT,
  BOOK_TYPES,
  type BookDetails,
  type BookMemberIds,
  type BookReportInput,
} from '@wellness/domain';
import Joi from 'joi';
import { createNameSchema, uuidSchema } from '../../http/schemas.ts';

export const bookParamsSchema = Joi.object<{ bookId: string }, true>({ bookId: uuidSchema });
export const userParamsSchema = Joi.object<{ userId: string }, true>({ userId: uuidSchema });
export const memberParamsSchema = Joi.object<BookMemberIds, true>({ bookId: uuidSchema, userId: uuidSchema });

export const bookDetailsSchema = Joi.object<BookDetails, true>({
  title: createNameSchema(BOOK_TITLE_MAX_GRAPHEME_COUNT),
  type: Joi.string().valid(...BOOK_TYPES),
  cover: Joi.string().valid(...BOOK_COVERS),
});

export const bookReportSchema = Joi.object<BookReportInput, true>({
  id: uuidSchema,
  reportedUserId: uuidSchema,
  entryId: uuidSchema.allow(null),
  reason: Joi.string().valid(...BOOK_REPORT_REASONS),
});
