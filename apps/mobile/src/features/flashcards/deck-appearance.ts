import type { FlashcardDeck } from '@wellness/domain';
import type { Tint } from '../../ui/colors';
import type { Artwork } from '../../ui/illustration';
import { ARTWORK_BY_CATEGORY, KITE_ARTWORK } from '../exercises/exercise-artwork';
import { screeningArtworks } from '../screenings/screening-artworks';
import cardStack from './artwork/card-stack.svg';
import paperBoat from './artwork/paper-boat.svg';

export const CARD_STACK_ARTWORK: Artwork = { source: cardStack, aspectRatio: 200 / 160 };

export const DECK_APPEARANCE: Record<FlashcardDeck['id'], { tint: Tint; artwork: Artwork }> = {
  'loud-thoughts': { tint: 'cbt', artwork: ARTWORK_BY_CATEGORY.cbt },
  'heavy-days': { tint: 'relaxation', artwork: screeningArtworks.sunAndCloud },
  'school-pressure': { tint: 'study', artwork: ARTWORK_BY_CATEGORY.study },
  'new-places': { tint: 'grounding', artwork: screeningArtworks.pinwheel },
  'work-and-future': { tint: 'study', artwork: ARTWORK_BY_CATEGORY.study },
  'big-feelings': { tint: 'breathing', artwork: { source: paperBoat, aspectRatio: 200 / 160 } },
  'cooling-down': { tint: 'relaxation', artwork: screeningArtworks.kettle },
  'here-and-now': { tint: 'grounding', artwork: KITE_ARTWORK },
  'small-moments': { tint: 'cbt', artwork: screeningArtworks.flowers },
};
