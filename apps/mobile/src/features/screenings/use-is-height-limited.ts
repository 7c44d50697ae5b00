import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../ui/theme';

const FULL_LAYOUT_MIN_HEIGHT = 760;

/** True when the window or the text size leaves no room for a question and its answers at full size. */
export function useIsHeightLimited(): boolean {
  return useWindowDimensions().height / useTheme().fontScale < FULL_LAYOUT_MIN_HEIGHT;
}
