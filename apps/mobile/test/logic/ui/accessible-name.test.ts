import { describe, expect, it } from 'vitest';
import { createAccessibleName } from '../../../src/ui/accessible-name';

describe('createAccessibleName', () => {
  it('separates the defined texts with commas', () => {
    expect(createAccessibleName('Language', undefined, 'English')).toBe('Language, English');
  });

  it('adds no comma after a sentence', () => {
    expect(createAccessibleName('That is enough.', 'See all')).toBe('That is enough. See all');
  });
});
