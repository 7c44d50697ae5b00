import { useWindowDimensions } from 'react-native';
import { useLanguage } from '../../data/values/use-locale';
import { useTheme } from '../../ui/theme';

const FULL_LAYOUT_MIN_HEIGHT = 820;

/** True when the window, the text size or the reading aid leaves no room for a question at full size. */
export function useIsHeightLimited(): boolean {
  const [language] = useLanguage();
  const scaledHeight = useWindowDimensions().height / useTheme().fontScale;
  return language !== 'en' || scaledHeight < FULL_LAYOUT_MIN_HEIGHT;
}
