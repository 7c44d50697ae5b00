import type { Artwork } from '../../ui/illustration';
import source from './pages-arriving.svg';

export const importArtwork: Artwork = { source, aspectRatio: 200 / 160 };
