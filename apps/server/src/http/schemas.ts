import { countGraphemes, LANGUAGES } from '@wellness/domain';
import Joi from 'joi';

/** Above the longest emoji sequence. It bounds the cost of counting, since one grapheme can be of any length. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
/** PostgreSQL rejects year 0, which Date accepts. */
const LOCAL_DATE_PATTERN = /^[1-9]\d{3}-\d\d-\d\d$/;
const INSTANT_PATTERN = /^[1-9]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const NAME_SEPARATOR_PATTERN = /[\s\p{Cc}\p{Bidi_Control}]+/gu;

function createRule(isValid: (text: string) => boolean): Joi.CustomValidator<string> {
  return (text, helpers) => (isValid(text) ? text : helpers.error('any.invalid'));
}

function limitGraphemes(schema: Joi.StringSchema, limit: number): Joi.StringSchema {
  return schema
    .max(limit * MAX_CODE_UNITS_PER_GRAPHEME)
    .custom((text: string, helpers) =>
      text.length <= limit || countGraphemes(text) <= limit ? text : helpers.error('string.max', { limit }),
    );
}

/** Date accepts 30 February and 24:00, but moves them to another day of the month. */
function createDateSchema(pattern: RegExp): Joi.StringSchema {
  return Joi.string().custom(
    createRule((text) => pattern.test(text) && new Date(text).getUTCDate() === Number(text.slice(8, 10))),
  );
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Lower case only: an id is associated data for encryption, and PostgreSQL returns it in lower case. */
export const uuidSchema = Joi.string().pattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** The format of toISOString. */
export const instantSchema = createDateSchema(INSTANT_PATTERN);

export const localDateSchema = createDateSchema(LOCAL_DATE_PATTERN);

export const languageSchema = Joi.string().valid(...LANGUAGES);

export const timeZoneSchema = Joi.string().max(64).custom(createRule(isTimeZone));

/** An e-mail address, code or phone number as it was typed. The service normalizes it. */
export const typedInputSchema = Joi.string().allow('').max(512);

/** Non-empty text without U+0000, which PostgreSQL rejects. */
export function createTextSchema(maxGraphemeCount: number): Joi.StringSchema {
  return limitGraphemes(Joi.string(), maxGraphemeCount).custom(createRule((text) => !text.includes('\0')));
}

/** One non-empty line: trims the text and replaces each run of whitespace and control characters with a space. */
export function createNameSchema(maxGraphemeCount: number): Joi.StringSchema {
  const lineSchema = Joi.string().custom(
    (text: string, helpers) => text.replace(NAME_SEPARATOR_PATTERN, ' ').trim() || helpers.error('string.empty'),
  );
  return limitGraphemes(lineSchema, maxGraphemeCount);
}
