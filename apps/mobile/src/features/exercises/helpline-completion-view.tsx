import type { CrisisCategory, Exercise } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { HotlineCallButton } from '../hotlines/hotline-call-button';
import { HotlineCard } from '../hotlines/hotline-card';
import { getExerciseArtwork } from './exercise-artwork';
import { TintedHero } from './tinted-hero';

interface HelplineCompletionViewProps {
  exercise: Exercise;
  categories?: readonly CrisisCategory[];
  exitAction: ButtonProps;
  onRestart: () => void;
}

/** Ends an exercise that is done in a crisis. Unlike CompletionView it offers a helpline and shows no house. */
export function HelplineCompletionView({ exercise, categories, exitAction, onRestart }: HelplineCompletionViewProps) {
  const { t } = useTranslation('exercises');
  const { colorScheme } = useTheme();
  // In a short window the card's call button would be out of view, so it is pinned instead.
  const isCallPinned = useIsWindowShort();
  const exitButtons = (
    <Column>
      <Button variant="secondary" {...exitAction} />
      <Button variant="link" label={t('completion.again')} onPress={onRestart} />
    </Column>
  );

  return (
    <Screen
      navigation="close"
      heroColorScheme={colorScheme}
      hero={<TintedHero tint={exercise.category} artwork={getExerciseArtwork(exercise)} />}
      footer={isCallPinned ? <HotlineCallButton categories={categories} /> : exitButtons}
    >
      <PageHeading align="center" title={t('grounding.title')} message={t('grounding.message')} />
      {isCallPinned ? exitButtons : <HotlineCard title={t('grounding.hotlineTitle')} categories={categories} />}
    </Screen>
  );
}
