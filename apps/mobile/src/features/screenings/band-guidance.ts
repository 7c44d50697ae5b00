import type { ScoreBandName, ScoredScreeningTool } from '@wellness/domain';
import type messages from '../../locales/en/screenings.json';

/** A 'support' band leads with encouragement and a helpline, and shows its score second. */
type BandGuidance =
  | { kind: 'explanation'; textKey: keyof typeof messages.explanations }
  | { kind: 'support'; textKey: keyof typeof messages.support };

const GUIDANCE_BY_BAND: Record<ScoredScreeningTool, Partial<Record<ScoreBandName, BandGuidance>>> = {
  phq9: {
    minimal: { kind: 'explanation', textKey: 'moodMinimal' },
    mild: { kind: 'explanation', textKey: 'moodMild' },
    moderate: { kind: 'support', textKey: 'moodModerate' },
    moderately_severe: { kind: 'support', textKey: 'moodHigh' },
    severe: { kind: 'support', textKey: 'moodSevere' },
  },
  gad7: {
    minimal: { kind: 'explanation', textKey: 'worryMinimal' },
    mild: { kind: 'explanation', textKey: 'worryMild' },
    moderate: { kind: 'support', textKey: 'worryModerate' },
    severe: { kind: 'support', textKey: 'worrySevere' },
  },
  pss10: {
    low: { kind: 'explanation', textKey: 'stressLow' },
    moderate: { kind: 'explanation', textKey: 'stressModerate' },
    high: { kind: 'support', textKey: 'stressHigh' },
  },
  who5: {
    low: { kind: 'support', textKey: 'wellBeingLow' },
    adequate: { kind: 'explanation', textKey: 'wellBeingAdequate' },
  },
};

/** A risk answer overrides the band, so a low total never reassures someone who reported thoughts of self-harm. */
export function getBandGuidance(tool: ScoredScreeningTool, band: ScoreBandName, hasRiskAnswer: boolean): BandGuidance {
  if (hasRiskAnswer) return { kind: 'support', textKey: 'riskAnswer' };
  const guidance = GUIDANCE_BY_BAND[tool][band];
  if (guidance === undefined) throw new RangeError(`band is not defined for tool=${tool}`);
  return guidance;
}
