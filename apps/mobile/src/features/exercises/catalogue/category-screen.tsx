import { EXERCISE_CATEGORIES } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PageHeading } from '../../../ui/headings';
import { Screen } from '../../../ui/screen';
import { useTheme } from '../../../ui/theme';
import { NotFoundScreen } from '../../failures/not-found-screen';
import { ARTWORK_BY_CATEGORY } from '../exercise-artwork';
import { TintedHero } from '../tinted-hero';
import { ExerciseSections } from './exercise-sections';

export function CategoryScreen() {
  const { t } = useTranslation('exercises');
  const { colorScheme } = useTheme();
  const params = useLocalSearchParams<{ category: string }>();
  const category = EXERCISE_CATEGORIES.find((name) => name === params.category);
  if (category === undefined) return <NotFoundScreen />;

  const title = t(`categories.${category}.title`);
  return (
    <Screen
      title={title}
      heroColorScheme={colorScheme}
      hero={<TintedHero tint={category} artwork={ARTWORK_BY_CATEGORY[category]} />}
    >
      <PageHeading title={title} message={t(`categories.${category}.tagline`)} />
      <ExerciseSections category={category} />
    </Screen>
  );
}
