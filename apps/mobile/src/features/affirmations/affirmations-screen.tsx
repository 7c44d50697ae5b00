import { AFFIRMATION_CATEGORIES, type AffirmationCategory } from '@wellness/domain';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../data/records/use-preference';
import { MultiChipGroup } from '../../ui/chip';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Scene } from '../../ui/scene';
import { Screen } from '../../ui/screen';
import { ScreenList } from '../../ui/screen-list';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { shapes, spacing } from '../../ui/tokens';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { AffirmationCard } from './affirmation-card';
import { DailyAffirmation } from './daily-affirmation';
import { CATEGORIES_PREFERENCE } from './use-daily-affirmation';
import { useSavedAffirmations } from './use-saved-affirmations';

function CategoryPicker() {
  const { t } = useTranslation('affirmations');
  const { value: categories, setValue: setCategories } = usePreference(CATEGORIES_PREFERENCE);

  function saveCategories(values: AffirmationCategory[]): void {
    try {
      setCategories(values);
    } catch {
      showToast({ kind: 'error', message: t('saveFailed') });
    }
  }

  return (
    <Column>
      <SectionHeader title={t('themes.title')} />
      <MultiChipGroup
        label={t('themes.title')}
        options={AFFIRMATION_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        values={categories}
        onChange={saveCategories}
      />
      <Text variant="bodySmall" color="textSecondary">
        {t(categories.length === 0 ? 'themes.all' : 'themes.chosen')}
      </Text>
    </Column>
  );
}

function EmptySavedList({ isError, onRetry }: { isError: boolean; onRetry: () => void }) {
  const { t } = useTranslation(['affirmations', 'common']);
  if (isError) {
    const action = { label: t('common:actions.retry'), onPress: onRetry };
    return (
      <StateView
        isCompact
        kind="error"
        title={t('saved.errorTitle')}
        message={t('saved.errorMessage')}
        action={action}
      />
    );
  }
  return <Notice icon={HeartIcon} title={t('saved.emptyTitle')} message={t('saved.emptyMessage')} />;
}

function AffirmationsHeader() {
  const { t } = useTranslation('affirmations');
  const { colorScheme } = useTheme();
  return (
    <Column gap="xl" style={styles.header}>
      <Scene name={colorScheme === 'dark' ? 'night' : 'morning'} hasContentEdge={false} style={styles.scene}>
        <View style={styles.sky}>
          <DailyAffirmation isLink={false} />
        </View>
      </Scene>
      <CategoryPicker />
      <SectionHeader title={t('saved.title')} />
    </Column>
  );
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

export function AffirmationsScreen() {
  const { t } = useTranslation('affirmations');
  const { savedAffirmations, isError, retry } = useSavedAffirmations();
  const refreshProps = usePullToRefresh();
  return (
    <Screen title={t('title')} isScrollable={false} isPadded={false}>
      <ScreenList
        data={savedAffirmations}
        renderItem={({ item }) => <AffirmationCard affirmation={item} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={<AffirmationsHeader />}
        ListEmptyComponent={<EmptySavedList isError={isError} onRetry={retry} />}
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  separator: { height: spacing.sm },
  scene: { ...shapes.card, overflow: 'hidden' },
  sky: { padding: spacing.xl },
});
