import { EXERCISE_CATEGORIES } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PageHeading } from '../../../ui/headings';
import { Screen } from '../../../ui/screen';
import { NotFoundScreen } from '../../failures/not-found-screen';
import { ARTWORK_BY_CATEGORY } from '../exercise-artwork';
import { TintedHero } from '../tinted-hero';
import { ExerciseSections } from './exercise-sections';

export function CategoryScreen() {
  const { t } = useTranslation('exercises');
  const params = useLocalSearchParams<{ category: string }>();
  const category = EXERCISE_CATEGORIES.find((name) => name === params.category);
  if (category === undefined) return <NotFoundScreen />;

  const title = t(`categories.${category}.title`);
  return (
    <Screen title={title} hero={<TintedHero tint={category} artwork={ARTWORK_BY_CATEGORY[category]} />}>
      <PageHeading title={title} message={t(`categories.${category}.tagline`)} />
      <ExerciseSections category={category} />
    </Screen>
  );
}
