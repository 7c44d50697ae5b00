import { getTimeOfDay } from '@wellness/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { Button, type ButtonProps } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Scene } from '../../ui/scene';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { PinPad, type PinPadProps } from './pin-pad';

/** The height of the heading, the pad and the link. The scene gets the rest of the window. */
const CONTENT_HEIGHT = 600;
const MIN_SCENE_HEIGHT = 150;
const MAX_SCENE_HEIGHT = 280;

interface PinScreenProps {
  title: string;
  message: string;
  pad: PinPadProps;
  /** Without it the screen has no back button. */
  onBack?: () => void;
  link?: ButtonProps;
  notice?: ReactNode;
}

export function PinScreen({ title, message, pad, onBack, link, notice }: PinScreenProps) {
  const { isLargeText } = useTheme();
  const timeOfDay = getTimeOfDay(useCurrentTime(), useServices().clock.getTimeZone());
  const sceneHeight = Math.min(MAX_SCENE_HEIGHT, useWindowDimensions().height - CONTENT_HEIGHT);
  const hasScene = sceneHeight >= MIN_SCENE_HEIGHT && !isLargeText && !notice;

  return (
    <Screen
      navigation={onBack ? 'back' : 'none'}
      onBack={onBack}
      hero={hasScene && <Scene name={timeOfDay} height={sceneHeight} />}
      heroColorScheme={timeOfDay === 'night' ? 'dark' : 'light'}
      contentStyle={styles.content}
    >
      {notice}
      <PageHeading title={title} message={message} align="center" />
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
