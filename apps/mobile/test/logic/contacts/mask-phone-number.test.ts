import { expect, test } from 'vitest';
import { maskPhoneNumber } from '../../../src/features/contacts/mask-phone-number';

test.each([
  ['+12025550143', '+1 •••• 0143'],
  ['+919876544410', '+91 •••• 4410'],
  ['+353851234567', '+353 •••• 4567'],
])('masking %s keeps its calling code and last four digits', (phoneNumber, expected) => {
  expect(maskPhoneNumber(phoneNumber)).toBe(expected);
});
