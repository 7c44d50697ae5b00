import type { BookCoverName } from '@wellness/domain';
import { artworks } from '../../ui/artworks';
import { colorsByScheme } from '../../ui/colors';

// A book is an object, so like paper it keeps its colors in dark mode.
const { study, cbt, breathing, relaxation, grounding } = colorsByScheme.light;

export const APPEARANCE_BY_COVER = {
  stones: { color: study, artwork: artworks.categoryGrounding },
  chatter: { color: cbt, artwork: artworks.categoryCbt },
  breeze: { color: breathing, artwork: artworks.categoryBreathing },
  moon: { color: relaxation, artwork: artworks.categoryRelaxation },
  books: { color: grounding, artwork: artworks.categoryStudy },
} satisfies Record<BookCoverName, unknown>;

export const COVER_TEXT_COLOR = colorsByScheme.light.textPrimary;
