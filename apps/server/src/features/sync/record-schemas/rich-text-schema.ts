import {
  ENTRY_MAX_GRAPHEME_COUNT,
  getPlainText,
  RICH_TEXT_MARK_TYPES,
  RICH_TEXT_NODE_TYPES,
  type RichText,
} from '@wellness/domain';
import Joi from 'joi';
import { createTextSchema } from '../../../http/schemas.ts';

/** Allows twelve levels of lists, each a list and an item, around a paragraph and its text. */
const MAX_NODE_DEPTH = 26;

const plainTextSchema = createTextSchema(ENTRY_MAX_GRAPHEME_COUNT).allow('');

function isTypedObject(value: unknown, types: readonly unknown[], keys: string[]): value is Record<string, unknown> {
  if (typeof value !== 'object' || value === null || !('type' in value)) return false;
  return types.includes(value.type) && Object.keys(value).every((key) => keys.includes(key));
}

function isOptionalArrayOf(value: unknown, isValidItem: (item: unknown) => boolean): boolean {
  return value === undefined || (Array.isArray(value) && value.every(isValidItem));
}

/** A long entry has tens of thousands of nodes, for which a recursive Joi schema would block the process. */
function isValidNode(node: unknown, depth: number): boolean {
  if (depth > MAX_NODE_DEPTH) return false;
  if (!isTypedObject(node, RICH_TEXT_NODE_TYPES, ['type', 'text', 'marks', 'content'])) return false;
  if (!isOptionalArrayOf(node.marks, (mark) => isTypedObject(mark, RICH_TEXT_MARK_TYPES, ['type']))) return false;
  if (node.type === 'text') return typeof node.text === 'string' && node.content === undefined;
  if (node.type === 'hardBreak') return node.text === undefined && node.content === undefined;
  return node.text === undefined && isOptionalArrayOf(node.content, (child) => isValidNode(child, depth + 1));
}

function isRichText(value: unknown): value is RichText {
  if (!isTypedObject(value, ['doc'], ['type', 'content'])) return false;
  return Array.isArray(value.content) && value.content.every((node) => isValidNode(node, 1));
}

export const richTextSchema = Joi.object<RichText>().custom((richText: unknown, helpers) => {
  if (!isRichText(richText)) return helpers.error('any.invalid');
  const violation = plainTextSchema.validate(getPlainText(richText)).error?.details[0];
  return violation ? helpers.error(violation.type, { limit: ENTRY_MAX_GRAPHEME_COUNT }) : richText;
});
