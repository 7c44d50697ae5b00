import { useWindowDimensions } from 'react-native';
import { Illustration, type Artwork } from '../../ui/illustration';
import { useTheme } from '../../ui/theme';

/** Below this window height, the keyboard would leave no room for both the artwork and the field. */
const MIN_WINDOW_HEIGHT = 640;
const WINDOW_HEIGHT_FRACTION = 0.17;

export function StepIllustration({ artwork }: { artwork: Artwork }) {
  const { height } = useWindowDimensions();
  const { isLargeText } = useTheme();
  if (height < MIN_WINDOW_HEIGHT || isLargeText) return null;
  return <Illustration artwork={artwork} width="100%" height={height * WINDOW_HEIGHT_FRACTION} />;
}
