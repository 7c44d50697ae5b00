import type Joi from 'joi';
import { AppError } from '../app-error.ts';

/** Every key is required unless its schema is optional(). Throws request_invalid. */
export function validateInput<Value>(schema: Joi.AnySchema<Value>, input: unknown, { convert = false } = {}): Value {
  const result = schema.validate(input, { presence: 'required', convert });
  if (result.error) {
    // Joi's own messages can quote the rejected value, so only the path and the rule are reported.
    const violations = result.error.details.map(({ path, type }) => `${path.join('.') || 'input'} (${type})`);
    throw new AppError('request_invalid', `Invalid ${violations.join(', ')}`);
  }
  return result.value;
}
