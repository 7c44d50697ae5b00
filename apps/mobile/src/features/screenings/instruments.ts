import type { ScreeningTool } from '@wellness/domain';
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

const PFIZER_NOTICE =
  'Developed by Drs. Robert L. Spitzer, Janet B.W. Williams, Kurt Kroenke and colleagues, with an educational grant from Pfizer Inc. No permission required to reproduce, translate, display or distribute.';

export const INSTRUMENTS: Record<ScreeningTool, Instrument> = {
  phq9: {
    name: 'PHQ-9',
    minuteCount: 3,
    color: 'relaxation',
    artwork: screeningArtworks.sunAndCloud,
    notice: `Patient Health Questionnaire (PHQ-9). ${PFIZER_NOTICE}`,
  },
  gad7: {
    name: 'GAD-7',
    minuteCount: 2,
    color: 'cbt',
    artwork: screeningArtworks.pinwheel,
    notice: `GAD-7. ${PFIZER_NOTICE}`,
  },
  pss10: {
    name: 'PSS-10',
    minuteCount: 3,
    color: 'study',
    artwork: screeningArtworks.kettle,
    notice:
      'Perceived Stress Scale (PSS-10). Cohen, Kamarck and Mermelstein (1983); Cohen and Williamson (1988). © Sheldon Cohen.',
  },
  who5: {
    name: 'WHO-5',
    minuteCount: 1,
    color: 'grounding',
    artwork: screeningArtworks.flowers,
    notice:
      'The World Health Organization-Five Well-Being Index (WHO-5). © World Health Organization 2024. Licence: CC BY-NC-SA 3.0 IGO. WHO does not endorse this app.',
  },
  cssrs: {
    name: 'C-SSRS',
    minuteCount: 2,
    color: 'successContainer',
    artwork: screeningArtworks.umbrella,
    notice:
      'Columbia-Suicide Severity Rating Scale (C-SSRS), Screen Version. Posner, K.; Brent, D.; Lucas, C.; Gould, M.; Stanley, B.; Brown, G.; Fisher, P.; Zelazny, J.; Burke, A.; Oquendo, M.; Mann, J. © 2008 The Research Foundation for Mental Hygiene, Inc.',
  },
};
