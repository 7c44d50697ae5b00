import { CREDIT_BY_SCREENING_TOOL } from './instrument-credits.ts';
import licenseTexts from './license-texts.json' with { type: 'json' };
import packageCredits from './package-credits.json' with { type: 'json' };
import trainingData from './training-data-credits.json' with { type: 'json' };

export interface Credit {
  name: string;
  notice: string;
}

export interface CreditGroup {
  id: 'instruments' | 'trainingData' | 'fonts' | 'icons' | 'libraries' | 'licenseTexts';
  credits: Credit[];
}

export const CREDIT_GROUPS: CreditGroup[] = [
  { id: 'instruments', credits: Object.values(CREDIT_BY_SCREENING_TOOL) },
  { id: 'trainingData', credits: trainingData },
  { id: 'fonts', credits: packageCredits.fonts },
  { id: 'icons', credits: packageCredits.icons },
  { id: 'libraries', credits: packageCredits.libraries },
  { id: 'licenseTexts', credits: licenseTexts },
];
