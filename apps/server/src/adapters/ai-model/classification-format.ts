import { CRISIS_CATEGORIES, type CrisisCategory, type CrisisClassification } from '@wellness/domain';
import Joi from 'joi';
import { AiModelError } from '../../ports/ai-model.ts';

const CATEGORIES = [...CRISIS_CATEGORIES, 'none'];
/** llama.cpp enforces the bounds of an integer, and ignores those of a number. */
const MAX_SCORE = 100;

export const CLASSIFICATION_RESPONSE_FORMAT = {
  type: 'json_schema',
  json_schema: {
    name: 'crisis_classification',
    strict: true,
    schema: {
      type: 'object',
      properties: {
        category: { type: 'string', enum: CATEGORIES },
        score: { type: 'integer', minimum: 0, maximum: MAX_SCORE },
      },
      required: ['category', 'score'],
      additionalProperties: false,
    },
  },
} as const;

const outputSchema = Joi.object<{ category: CrisisCategory | 'none'; score: number }, true>({
  category: Joi.string().valid(...CATEGORIES),
  score: Joi.number().integer().min(0).max(MAX_SCORE),
}).prefs({ presence: 'required', allowUnknown: true });

export function parseClassification(json: string): CrisisClassification {
  try {
    const { category, score } = Joi.attempt(JSON.parse(json), outputSchema);
    return { category: category === 'none' ? null : category, score: score / MAX_SCORE };
  } catch (cause) {
    throw new AiModelError('invalid_output', { cause });
  }
}
