import type { Exercise } from '@wellness/domain';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button';
import { PageHeading } from '../../../ui/headings';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { useIsWindowShort } from '../../../ui/progress-screen';
import { Screen } from '../../../ui/screen';
import type { ScreenScrollHandle } from '../../../ui/screen-scroll-view';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { layout, spacing } from '../../../ui/tokens';
import { getExerciseArtwork } from '../exercise-artwork';
import { TintedHero, type HeroSize } from '../tinted-hero';
import { useExerciseText } from '../use-exercise-text';

interface IntroductionViewProps {
  exercise: Exercise;
  onStart: () => void;
  startLabel?: string;
  canStart?: boolean;
  /** The player's options. */
  children?: ReactNode;
}

/** The more options that player has, the less height is left for its artwork. */
function getHeroSize(player: Exercise['player']): HeroSize {
  if (player === 'breathing') return 'small';
  return player === 'timer' ? 'regular' : 'large';
}

export function IntroductionView({ exercise, onStart, startLabel, canStart = true, children }: IntroductionViewProps) {
  const { t } = useTranslation('exercises');
  const { colorScheme } = useTheme();
  const getText = useExerciseText(exercise.id);
  const isWindowShort = useIsWindowShort();
  const scrollViewRef = useRef<ScreenScrollHandle>(null);
  const [isEndVisible, setIsEndVisible] = useState(true);
  const { category, minutes, caution, player } = exercise;
  return (
    <Screen
      title={getText('title')}
      navigation="close"
      contentStyle={styles.content}
      scrollViewRef={scrollViewRef}
      onEndVisibleChange={setIsEndVisible}
      heroColorScheme={colorScheme}
      hero={
        <TintedHero
          tint={category}
          artwork={getExerciseArtwork(exercise)}
          size={isWindowShort ? 'small' : getHeroSize(player)}
        />
      }
      footer={
        <Row>
          <Button
            label={startLabel ?? t('start')}
            icon={PlayIcon}
            iconWeight="fill"
            disabled={!canStart}
            onPress={onStart}
            style={styles.startButton}
          />
          {!isEndVisible && (
            <IconButton
              icon={ArrowDownIcon}
              label={t('controls.showRest')}
              size={layout.buttonHeight}
              onPress={() => scrollViewRef.current?.scrollToEnd()}
            />
          )}
        </Row>
      }
    >
      <Column gap="xs">
        <Text variant="label" color="link">
          {t('categoryAndMinutes', { category: t(`categories.${category}.title`), minutes })}
        </Text>
        <PageHeading title={getText('title')} message={getText('introduction')} />
      </Column>
      {caution !== null && <Notice message={t(`cautions.${caution}`)} />}
      <Column gap="md">{children}</Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  startButton: { flex: 1 },
});
