import type { Artwork } from '../../ui/illustration';
import flowers from './artwork/flowers.svg';
import kettle from './artwork/kettle.svg';
import pinwheel from './artwork/pinwheel.svg';
import sunAndCloud from './artwork/sun-and-cloud.svg';
import twoCups from './artwork/two-cups.svg';
import umbrella from './artwork/umbrella.svg';

const aspectRatio = 200 / 160;

export const screeningArtworks = {
  flowers: { source: flowers, aspectRatio },
  kettle: { source: kettle, aspectRatio },
  pinwheel: { source: pinwheel, aspectRatio },
  sunAndCloud: { source: sunAndCloud, aspectRatio },
  twoCups: { source: twoCups, aspectRatio },
  umbrella: { source: umbrella, aspectRatio },
} satisfies Record<string, Artwork>;
