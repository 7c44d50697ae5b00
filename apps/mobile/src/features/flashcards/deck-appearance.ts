import type { FlashcardDeck } from '@wellness/domain';
import { artworks } from '../../ui/artworks';
import type { Tint } from '../../ui/colors';
import type { Artwork } from '../../ui/illustration';
import { screeningArtworks } from '../screenings/screening-artworks';
import cardStack from './artwork/card-stack.svg';
import paperBoat from './artwork/paper-boat.svg';

export const CARD_STACK_ARTWORK: Artwork = { source: cardStack, aspectRatio: 200 / 160 };

export const DECK_APPEARANCE: Record<FlashcardDeck['id'], { tint: Tint; artwork: Artwork }> = {
  'loud-thoughts': { tint: 'cbt', artwork: artworks.categoryCbt },
  'heavy-days': { tint: 'relaxation', artwork: screeningArtworks.sunAndCloud },
  'school-pressure': { tint: 'study', artwork: artworks.categoryStudy },
  'new-places': { tint: 'grounding', artwork: screeningArtworks.pinwheel },
  'work-and-future': { tint: 'study', artwork: artworks.categoryStudy },
  'big-feelings': { tint: 'breathing', artwork: { source: paperBoat, aspectRatio: 200 / 160 } },
  'cooling-down': { tint: 'study', artwork: screeningArtworks.kettle },
  'here-and-now': { tint: 'grounding', artwork: artworks.categoryGrounding },
  'small-moments': { tint: 'cbt', artwork: screeningArtworks.flowers },
};
