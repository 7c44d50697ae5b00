import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../data/records/use-records';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { ListDivider } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenList } from '../../ui/screen-list';
import { StateView } from '../../ui/state-view';
import { spacing } from '../../ui/tokens';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { HistoryRow } from './history-row';
import { INSTRUMENTS } from './instruments';
import { ResultsErrorView } from './results-error-view';
import { ScoreChart } from './score-chart';
import { listScoresUntil } from './score-history';

export function HistoryScreen() {
  const { t } = useTranslation('screenings');
  const refreshProps = usePullToRefresh();
  const params = useLocalSearchParams();
  const { data: records, isError, retry } = useRecords('screening_result');
  if (isError) {
    return (
      <Screen title={t('history.title')}>
        <ResultsErrorView onRetry={retry} />
      </Screen>
    );
  }

  const latestRecord = records.findLast(({ data }) => data.tool === params.tool) ?? records.at(-1);
  if (latestRecord === undefined) {
    return (
      <Screen title={t('history.title')} {...refreshProps}>
        <StateView
          kind="empty"
          artwork={artworks.emptyTrends}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{ label: t('history.takeCheck'), onPress: () => router.dismissTo('/screenings') }}
        />
      </Screen>
    );
  }

  const { tool } = latestRecord.data;
  const completedTools = [...new Set(records.map(({ data }) => data.tool).reverse())];

  return (
    <Screen
      title={t('history.title')}
      isScrollable={false}
      isPadded={false}
      footer={<Button label={t('history.takeAgain')} onPress={() => router.push(`/screenings/${tool}`)} />}
    >
      <ScreenList
        {...refreshProps}
        data={records.filter(({ data }) => data.tool === tool).reverse()}
        ItemSeparatorComponent={ListDivider}
        renderItem={({ item }) => <HistoryRow record={item} />}
        ListHeaderComponent={
          <Column gap="xl" style={styles.header}>
            <ChipGroup
              isScrollable
              label={t('history.filter')}
              options={completedTools.map((value) => ({ value, label: t(`tools.${value}.name`) }))}
              value={tool}
              onChange={(value) => router.setParams({ tool: value })}
            />
            <ScoreChart results={listScoresUntil(records, latestRecord)} />
            <SectionHeader title={t('chart.allResults')} detail={INSTRUMENTS[tool].name} />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
});
