import type { InteractiveStep } from '@wellness/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createAccessibleName } from '../../../ui/accessible-name';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { useIsWindowShort } from '../../../ui/progress-screen';
import type { ScreenScrollHandle } from '../../../ui/screen-scroll-view';
import { Text } from '../../../ui/text';
import { layout } from '../../../ui/tokens';
import { PlayerCaption } from '../player/player-controls';
import { RatingScale } from '../player/rating-scale';
import { TintedPlayerScreen } from '../player/tinted-player-screen';
import { useSpokenCue } from '../player/use-voice';
import { VoiceButton, VoiceFailureNotice } from '../player/voice-controls';
import { useExerciseText } from '../use-exercise-text';
import { CountdownPuzzle } from './countdown-puzzle';
import { LeafStream } from './leaf-stream';
import { ChecklistStep, ChoiceStep } from './option-steps';
import { RangoliGrid } from './rangoli-grid';
import type { StepProps } from './step-props';
import { TapTargets } from './tap-targets';
import { UrgeOutcome } from './urge-outcome';

interface InteractiveStepViewProps extends StepProps<InteractiveStep> {
  /** The rating that the user gave on the exercise's first step. */
  firstRating: number | undefined;
  onFirstRatingChange: (rating: number) => void;
}

export function InteractiveStepView({
  exercise,
  step,
  progress,
  voice,
  onNext,
  firstRating,
  onFirstRatingChange,
}: InteractiveStepViewProps) {
  const { t } = useTranslation(['exercises', 'common']);
  const getText = useExerciseText(exercise.id);
  const getStepText = (keyPath: string, count?: number) => getText(`steps.${step.id}.${keyPath}`, count);
  const isWindowShort = useIsWindowShort();
  const scrollViewRef = useRef<ScreenScrollHandle>(null);
  const [laterRating, setLaterRating] = useState<number>();
  const tapCount = step.kind === 'tap' ? step.count : undefined;
  const title = getStepText('title', tapCount);
  const instruction = getStepText('lines.1');
  useSpokenCue(createAccessibleName(tapCount === undefined ? title : `${tapCount} ${title}`, instruction), voice);

  function renderActivity(): ReactNode {
    switch (step.kind) {
      case 'tap':
        return <TapTargets count={step.count} symbol={step.symbol} />;
      case 'choice':
        return <ChoiceStep optionIds={step.optionIds} getStepText={getStepText} />;
      case 'checklist':
        return <ChecklistStep optionIds={step.optionIds} getStepText={getStepText} />;
      case 'rangoli':
        return <RangoliGrid />;
      case 'countdown':
        return <CountdownPuzzle start={step.start} decrement={step.decrement} />;
      case 'leaves':
        return <LeafStream />;
      case 'rating':
        if (progress.step === 1)
          return <RatingScale label={title} value={firstRating} onChange={onFirstRatingChange} />;
        return (
          <>
            <RatingScale label={title} value={laterRating} onChange={setLaterRating} />
            {laterRating !== undefined && (
              // The outcome may hold a call button, which must not stay out of view.
              <View onLayout={() => scrollViewRef.current?.scrollToEnd()}>
                <UrgeOutcome firstRating={firstRating} rating={laterRating} />
              </View>
            )}
          </>
        );
    }
  }

  return (
    <TintedPlayerScreen
      exercise={exercise}
      progress={progress}
      scrollViewRef={scrollViewRef}
      footer={
        <Row gap="md" align="flex-start">
          <View style={styles.voiceButton}>
            <VoiceButton voice={voice} />
          </View>
          <Column style={styles.nextAction}>
            <Button
              label={t(progress.step === progress.stepCount ? 'controls.finish' : 'common:actions.next')}
              onPress={onNext}
            />
            {!isWindowShort && <PlayerCaption>{t('steps.selfPaced')}</PlayerCaption>}
          </Column>
        </Row>
      }
    >
      <VoiceFailureNotice voice={voice} />
      <Column>
        {tapCount !== undefined && (
          <Text variant="numeral" align="center">
            {tapCount}
          </Text>
        )}
        <Text role="heading" variant={isWindowShort ? 'title' : 'display'} align="center">
          {title}
        </Text>
        <Text align="center">{instruction}</Text>
      </Column>
      <Column key={progress.step} gap="lg">
        {renderActivity()}
      </Column>
    </TintedPlayerScreen>
  );
}

const styles = StyleSheet.create({
  voiceButton: { height: layout.buttonHeight, justifyContent: 'center' },
  nextAction: { flex: 1 },
});
