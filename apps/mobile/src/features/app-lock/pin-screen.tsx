import { getTimeOfDay } from '@wellness/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { Button, type ButtonProps } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Scene } from '../../ui/scene';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { StepIllustration } from '../auth/step-illustration';
import { lockArtworks } from './lock-artworks';
import { PinPad, type PinPadProps } from './pin-pad';

/** The height of the heading, the pad and the link. Artwork shows only if it fits above them. */
const CONTENT_HEIGHT = 530;
/** Below the top inset. A lower scene would put its kite behind the help button. */
const SCENE_HEIGHT = 240;

interface PinScreenProps {
  title: string;
  message: string;
  pad: PinPadProps;
  /** Without it the screen has no back button. */
  onBack?: () => void;
  link?: ButtonProps;
  /** Replaces message. */
  notice?: ReactNode;
}

export function PinScreen({ title, message, pad, onBack, link, notice }: PinScreenProps) {
  const { isLargeText } = useTheme();
  const timeOfDay = getTimeOfDay(useCurrentTime(), useServices().clock.getTimeZone());
  const sceneHeight = useSafeAreaInsets().top + SCENE_HEIGHT;
  const hasArtwork = useWindowDimensions().height >= sceneHeight + CONTENT_HEIGHT && !isLargeText;
  // A back button has too little contrast on the night sky.
  const hasScene = hasArtwork && !onBack && !notice;

  return (
    <Screen
      navigation={onBack ? 'back' : 'none'}
      onBack={onBack}
      hero={hasScene && <Scene name={timeOfDay} height={sceneHeight} />}
      heroColorScheme={timeOfDay === 'night' ? 'dark' : 'light'}
      contentStyle={styles.content}
    >
      {hasArtwork && !hasScene && <StepIllustration artwork={lockArtworks.lockedJournal} />}
      <Column gap="md">
        <PageHeading title={title} message={notice ? undefined : message} align="center" />
        {notice}
      </Column>
      <Column>
        <PinPad {...pad} />
        {link && <Button variant="link" {...link} />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
