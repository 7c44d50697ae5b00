import { describe, expect, it } from 'vitest';
import { parseLinkToken } from '../../src/index.ts';

const SECRET = '0123456789abcdef0123456789abcdef01234567';

describe('parseLinkToken', () => {
  it.each([`eu-${SECRET}`, `eu-${SECRET}).`, ` EU-${SECRET.toUpperCase()} `])('reads "%s"', (text) => {
    expect(parseLinkToken(text)).toEqual({ token: `eu-${SECRET}`, region: 'eu' });
  });

  it.each(['', SECRET, `xx-${SECRET}`, `in-${SECRET.slice(1)}`, `in-${SECRET}0`])('rejects "%s"', (text) => {
    expect(parseLinkToken(text)).toBeNull();
  });
});
