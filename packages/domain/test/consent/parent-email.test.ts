import { describe, expect, it } from 'vitest';
import { parseParentEmail } from '../../src/index.ts';

describe('parseParentEmail', () => {
  it('normalizes the address and keeps its tag', () => {
    expect(parseParentEmail(' Anita+App@Example.test ', 'meera@example.test')).toEqual({
      email: 'anita+app@example.test',
      errorCode: null,
    });
  });

  it.each([
    ['MEERA@example.test', 'meera@example.test'],
    ['meera+mum@example.test', 'meera@example.test'],
    ['meera@example.test', 'meera+app@example.test'],
    ['mee.ra@googlemail.com', 'meera@gmail.com'],
  ])('refuses %s for a child with the address %s', (typedText, childEmail) => {
    expect(parseParentEmail(typedText, childEmail).errorCode).toBe('parent_email_is_own');
  });

  it('treats a dot as significant outside Gmail', () => {
    expect(parseParentEmail('m.rao@example.test', 'mrao@example.test').errorCode).toBeNull();
  });

  it.each(['', 'amma', 'a@example.test, b@example.test'])('refuses the text "%s"', (typedText) => {
    expect(parseParentEmail(typedText, 'meera@example.test').errorCode).toBe('email_invalid');
  });
});
