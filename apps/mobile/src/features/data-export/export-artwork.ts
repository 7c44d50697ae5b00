import type { Artwork } from '../../ui/illustration';
import source from './packed-box.svg';

export const exportArtwork: Artwork = { source, aspectRatio: 200 / 160 };
