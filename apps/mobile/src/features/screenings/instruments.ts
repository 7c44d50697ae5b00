import { CREDIT_BY_SCREENING_TOOL, type ScreeningTool } from '@wellness/domain';
import type { ColorName } from '../../ui/colors';
import type { Artwork } from '../../ui/illustration';
import { screeningArtworks } from './screening-artworks';

interface Instrument {
  name: string;
  minuteCount: number;
  color: ColorName;
  artwork: Artwork;
  /** The credit and the rights holder's notice. It is not translated. */
  notice: string;
}

/** Selects the helpline that follows a risk answer. */
export const RISK_CATEGORIES = ['suicidal_ideation'] as const;

export const INSTRUMENTS: Record<ScreeningTool, Instrument> = {
  phq9: {
    ...CREDIT_BY_SCREENING_TOOL.phq9,
    minuteCount: 3,
    color: 'relaxation',
    artwork: screeningArtworks.sunAndCloud,
  },
  gad7: {
    ...CREDIT_BY_SCREENING_TOOL.gad7,
    minuteCount: 2,
    color: 'cbt',
    artwork: screeningArtworks.pinwheel,
  },
  pss10: {
    ...CREDIT_BY_SCREENING_TOOL.pss10,
    minuteCount: 3,
    color: 'study',
    artwork: screeningArtworks.kettle,
  },
  who5: {
    ...CREDIT_BY_SCREENING_TOOL.who5,
    minuteCount: 1,
    color: 'grounding',
    artwork: screeningArtworks.flowers,
  },
  cssrs: {
    ...CREDIT_BY_SCREENING_TOOL.cssrs,
    minuteCount: 2,
    color: 'successContainer',
    artwork: screeningArtworks.umbrella,
  },
};
