import type { CrisisMatch } from '@wellness/domain';
import { useIsWindowShort } from '../../ui/progress-screen';
import { useTheme } from '../../ui/theme';

/** True when the full card would push its own button, or the alert that match may start, out of view. */
export function useIsCallCardCompact(match: CrisisMatch | null): boolean {
  const { isLargeText } = useTheme();
  return useIsWindowShort() && (match !== null || isLargeText);
}
