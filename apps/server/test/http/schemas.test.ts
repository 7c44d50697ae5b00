import { describe, expect, it } from 'vitest';
import { createTextSchema, instantSchema, localDateSchema, uuidSchema } from '../../src/http/schemas.ts';
import { validateInput } from '../../src/http/validation.ts';

const UUID = '0b9f3c1e-6a52-4d7b-9c10-2f4e8a7d5b36';

describe.each([
  { name: 'uuidSchema', schema: uuidSchema, valid: [UUID], invalid: [`[${UUID}]`, UUID.toUpperCase()] },
  {
    name: 'instantSchema',
    schema: instantSchema,
    valid: ['2027-01-08T10:00:00.000Z'],
    invalid: ['2027-01-08', '2027-02-30T10:00:00.000Z', '0000-01-01T00:00:00.000Z', '2027-soon'],
  },
  { name: 'localDateSchema', schema: localDateSchema, valid: ['2028-02-29'], invalid: ['2027-02-29', '0000-01-01'] },
  {
    name: 'createTextSchema(2)',
    schema: createTextSchema(2),
    valid: ['ab', 'मीरा', '👍🏽👍🏽'],
    invalid: ['', 'abc', 'a\0', 12],
  },
])('$name', ({ schema, valid, invalid }) => {
  it.each(valid)('accepts %j', (value) => {
    expect(validateInput(schema, value)).toBe(value);
  });

  it.each(invalid)('refuses %j', (value) => {
    expect(() => validateInput(schema, value)).toThrow('Invalid input');
  });
});
