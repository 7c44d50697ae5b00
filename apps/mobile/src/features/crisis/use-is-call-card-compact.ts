import type { CrisisMatch } from '@wellness/domain';
import { useIsWindowShort } from '../../ui/progress-screen';
import { useTheme } from '../../ui/theme';

/** The window height that fits the full card, the emergency card and an alert's countdown. */
const MIN_HEIGHT_WITH_ALERT = 820;

/** True when the full card would push its own button, or the alert that match may start, out of view. */
export function useIsCallCardCompact(match: CrisisMatch | null): boolean {
  const { isLargeText } = useTheme();
  const isWindowShort = useIsWindowShort();
  const isWindowTooShortForAlert = useIsWindowShort(MIN_HEIGHT_WITH_ALERT);
  return match === null ? isWindowShort && isLargeText : isWindowTooShortForAlert;
}
