import type { TimeOfDay } from '@wellness/domain';
import { useWindowDimensions } from 'react-native';
import { Illustration, type Artwork } from '../../ui/illustration';
import { Scene } from '../../ui/scene';
import { useTheme } from '../../ui/theme';
import { shapes } from '../../ui/tokens';

const MIN_WINDOW_HEIGHT = 640;
const WINDOW_HEIGHT_FRACTION = 0.17;
const MAX_ILLUSTRATION_HEIGHT = 160;
const SCENE_MIN_WINDOW_HEIGHT = 720;
export const STEP_SCENE_HEIGHT = 190;

/** False where artwork would push a field or the main action off the screen. */
export function useHasArtworkSpace(minWindowHeight: number = MIN_WINDOW_HEIGHT): boolean {
  const { height } = useWindowDimensions();
  return !useTheme().isLargeText && height >= minWindowHeight;
}

export function StepIllustration({ artwork }: { artwork: Artwork }) {
  const { height } = useWindowDimensions();
  if (!useHasArtworkSpace()) return null;
  return (
    <Illustration
      artwork={artwork}
      width="100%"
      height={Math.min(height * WINDOW_HEIGHT_FRACTION, MAX_ILLUSTRATION_HEIGHT)}
    />
  );
}

export function StepScene({ name }: { name: TimeOfDay }) {
  if (!useHasArtworkSpace(SCENE_MIN_WINDOW_HEIGHT)) return null;
  return <Scene name={name} height={STEP_SCENE_HEIGHT} hasContentEdge={false} style={shapes.card} />;
}
