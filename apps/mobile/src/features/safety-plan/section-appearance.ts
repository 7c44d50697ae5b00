import { SAFETY_PLAN_SECTIONS, type SafetyPlanSection } from '@wellness/domain';
import { TINTS, type Tint } from '../../ui/colors';
import source from './sunrise-path.svg';

export const SUNRISE_PATH_ARTWORK = { source, aspectRatio: 200 / 160 };

export function getSectionTint(section: SafetyPlanSection): Tint | undefined {
  return TINTS[SAFETY_PLAN_SECTIONS.indexOf(section) % TINTS.length];
}
