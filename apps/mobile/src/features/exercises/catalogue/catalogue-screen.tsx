import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, ChipScrollView } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { useTheme } from '../../../ui/theme';
import { CatalogueLinks } from './catalogue-links';
import { CategoryCards } from './category-cards';
import { ExerciseSections } from './exercise-sections';
import { UnfinishedExercises } from './unfinished-exercises';

const FILTERS = ['all', 'quick'] as const;
const QUICK_MAX_MINUTES = 2;

/** With large text the chips wrap, because a scrolling row would hide the last one completely. */
function ChipRow({ children }: { children: ReactNode }) {
  const { isLargeText } = useTheme();
  return isLargeText ? <Row wrap>{children}</Row> : <ChipScrollView>{children}</ChipScrollView>;
}

export function CatalogueScreen() {
  const { t } = useTranslation(['exercises', 'common']);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');

  return (
    <Screen title={t('common:tabs.exercises')} navigation="none">
      <Column gap="md">
        <ChipRow>
          <ChipGroup
            label={t('catalogue.filter')}
            options={FILTERS.map((value) => ({ value, label: t(`catalogue.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <Chip label={t('catalogue.flashcards')} onPress={() => router.push('/flashcards')} />
          <Chip label={t('catalogue.screenings')} onPress={() => router.push('/screenings')} />
        </ChipRow>
        <UnfinishedExercises player="timer" />
        <UnfinishedExercises player="worksheet" />
        {filter === 'all' ? <CategoryCards /> : <ExerciseSections maxMinutes={QUICK_MAX_MINUTES} />}
      </Column>
      <CatalogueLinks />
    </Screen>
  );
}
