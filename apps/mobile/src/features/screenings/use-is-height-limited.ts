import { useLanguage } from '../../data/values/use-locale';
import { useIsWindowShort } from '../../ui/progress-screen';

const FULL_LAYOUT_MIN_HEIGHT = 840;

/** True when the window, the text size or the reading aid leaves no room for a question at full size. */
export function useIsHeightLimited(): boolean {
  const [language] = useLanguage();
  return useIsWindowShort(FULL_LAYOUT_MIN_HEIGHT) || language !== 'en';
}
