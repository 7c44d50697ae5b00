import { convertDigitsToAscii } from '@wellness/domain';

/** Returns at most length digits. In a pasted message, a number with exactly length digits takes priority. */
export function extractCodeDigits(text: string, length: number): string {
  const numbers: string[] = convertDigitsToAscii(text).match(/\d+/g) ?? [];
  return numbers.find((number) => number.length === length) ?? numbers.join('').slice(0, length);
}
