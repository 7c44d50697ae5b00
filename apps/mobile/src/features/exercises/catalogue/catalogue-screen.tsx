import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, ChipScrollView } from '../../../ui/chip';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { CatalogueLinks } from './catalogue-links';
import { CategoryCards } from './category-cards';
import { ExerciseSections } from './exercise-sections';
import { UnfinishedExercises } from './unfinished-exercises';

const FILTERS = ['all', 'quick'] as const;
const QUICK_MAX_MINUTES = 2;

export function CatalogueScreen() {
  const { t } = useTranslation(['exercises', 'common']);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');

  return (
    <Screen title={t('common:tabs.exercises')} navigation="none">
      <Column gap="md">
        <ChipScrollView>
          <ChipGroup
            label={t('catalogue.filter')}
            options={FILTERS.map((value) => ({ value, label: t(`catalogue.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <Chip label={t('catalogue.flashcards')} onPress={() => router.push('/flashcards')} />
          <Chip label={t('catalogue.screenings')} onPress={() => router.push('/screenings')} />
        </ChipScrollView>
        <UnfinishedExercises player="timer" />
        <UnfinishedExercises player="worksheet" />
        {filter === 'all' ? <CategoryCards /> : <ExerciseSections maxMinutes={QUICK_MAX_MINUTES} />}
      </Column>
      <CatalogueLinks />
    </Screen>
  );
}
