import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../ui/chip';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { CatalogueLinks } from './catalogue-links';
import { CategoryCards } from './category-cards';
import { ExerciseSections } from './exercise-sections';
import { UnfinishedExercises } from './unfinished-exercises';

const FILTERS = ['all', 'quick', 'flashcards', 'screenings'] as const;
const QUICK_MAX_MINUTES = 2;

export function CatalogueScreen() {
  const { t } = useTranslation(['exercises', 'common']);
  const [filter, setFilter] = useState<'all' | 'quick'>('all');

  function handleFilterChange(value: (typeof FILTERS)[number]) {
    if (value === 'flashcards') router.push('/flashcards');
    else if (value === 'screenings') router.push('/screenings');
    else setFilter(value);
  }

  return (
    <Screen title={t('common:tabs.exercises')} navigation="none">
      <Column gap="md">
        <ChipGroup
          isScrollable
          label={t('catalogue.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`catalogue.${value}`) }))}
          value={filter}
          onChange={handleFilterChange}
        />
        <UnfinishedExercises player="timer" />
        <UnfinishedExercises player="worksheet" />
        {filter === 'all' ? <CategoryCards /> : <ExerciseSections maxMinutes={QUICK_MAX_MINUTES} />}
      </Column>
      <CatalogueLinks />
    </Screen>
  );
}
