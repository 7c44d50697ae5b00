import { useIsWindowShort } from '../../ui/progress-screen';
import { useTheme } from '../../ui/theme';

/** True when the note would be below the fold at full size. Indic text takes more and taller lines. */
export function useIsCheckInCompact(): boolean {
  const { script } = useTheme();
  return useIsWindowShort() || script !== 'latin';
}
