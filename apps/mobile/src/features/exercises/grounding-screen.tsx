import { FIVE_SENSES_EXERCISE } from '@wellness/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../ui/announce';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Illustration } from '../../ui/illustration';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { HotlineCard } from '../hotlines/hotline-card';
import type { ExerciseResult } from './player/player-props';
import { StepsPlayer } from './steps/steps-player';
import { useRecordSession } from './use-record-session';

/** Open to everyone, so it ends with a helpline and shows nothing personal. */
export function GroundingScreen() {
  const { t } = useTranslation('exercises');
  const { recordSession } = useRecordSession(FIVE_SENSES_EXERCISE);
  const [isComplete, setIsComplete] = useState(false);
  useAnnouncement(isComplete ? t('grounding.title') : null);

  function handleComplete(result: ExerciseResult) {
    recordSession(result);
    setIsComplete(true);
  }

  if (!isComplete) return <StepsPlayer exercise={FIVE_SENSES_EXERCISE} onComplete={handleComplete} />;
  return (
    <Screen
      navigation="close"
      footer={
        <>
          <Button label={t('grounding.back')} onPress={() => router.dismissTo('/help')} />
          <Button variant="link" label={t('completion.again')} onPress={() => setIsComplete(false)} />
        </>
      }
    >
      <Column gap="lg" align="center">
        <Illustration artwork={artworks.categoryGrounding} height={170} />
        <PageHeading align="center" title={t('grounding.title')} message={t('grounding.message')} />
      </Column>
      <HotlineCard title={t('grounding.hotlineTitle')} />
    </Screen>
  );
}
