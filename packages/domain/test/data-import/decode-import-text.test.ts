import { describe, expect, it } from 'vitest';
import { decodeImportText } from '../../src/index.ts';

const TEXT = 'mood,चाय 🪁';
const createBytes = (text) => Buffer.from(text, 'latin1');

describe('decodeImportText', () => {
  it.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ])('reads %s', (_, bytes) => {
    expect(decodeImportText(bytes)).toEqual({ text: TEXT, encodingSample: null });
  });

  it('reads the letters and punctuation of Windows-1252', () => {
    expect(decodeImportText(createBytes('caf\xe9, it\x92s \x805')).text).toBe('café, it’s €5');
  });

  it('returns a cell of Windows-1252 text for the user to confirm', () => {
    expect(decodeImportText(createBytes('08:13,cos\xec cos\xec,amici')).encodingSample).toBe('così così');
  });

  it.each([
    ['Windows-1251', createBytes('mood,\xf5\xee\xf0\xee\xf8\xee')],
    ['UTF-8 that ends inside a character', Buffer.from('café, thé').subarray(0, -1)],
    ['UTF-16 that ends inside a character', Buffer.from('\uFEFFmood', 'utf16le').subarray(0, -1)],
    ['UTF-16 without a byte order mark', Buffer.from('mood,चाय', 'utf16le')],
    ['UTF-32', createBytes('\xff\xfe\0\0m\0\0\0')],
  ])('refuses %s', (_, bytes) => {
    expect(() => decodeImportText(bytes)).toThrow('reason=unknown_encoding');
  });
});
