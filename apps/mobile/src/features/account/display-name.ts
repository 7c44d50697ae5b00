import { countGraphemes, DISPLAY_NAME_MAX_GRAPHEME_COUNT } from '@wellness/domain';

export function findDisplayNameError(text: string): 'empty' | 'tooLong' | null {
  const graphemeCount = countGraphemes(text.trim());
  if (graphemeCount === 0) return 'empty';
  return graphemeCount > DISPLAY_NAME_MAX_GRAPHEME_COUNT ? 'tooLong' : null;
}
