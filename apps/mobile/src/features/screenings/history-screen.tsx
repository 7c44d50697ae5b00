import { isScreeningTool, SCREENING_TOOLS, type ScreeningTool } from '@wellness/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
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
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { HistoryRow } from './history-row';
import { INSTRUMENTS } from './instruments';
import { ResultsErrorView } from './results-error-view';
import { ScoreChart } from './score-chart';
import { listScoresUntil, type ResultRecord } from './score-history';

function ToolSummary({ tool, records }: { tool: ScreeningTool; records: ResultRecord[] }) {
  const { t } = useTranslation('screenings');
  const latestRecord = records.at(-1);
  if (latestRecord === undefined) {
    return (
      <StateView
        kind="empty"
        artwork={artworks.emptyTrends}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }

  return (
    <>
      <ScoreChart results={listScoresUntil(records, latestRecord)} />
      <SectionHeader title={t('chart.allResults')} detail={INSTRUMENTS[tool].name} />
    </>
  );
}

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

  const tool = isScreeningTool(params.tool) ? params.tool : (records.at(-1)?.data.tool ?? 'phq9');
  const toolRecords = records.filter(({ data }) => data.tool === tool);
  const startLabel = t(toolRecords.length === 0 ? 'history.takeCheck' : 'history.takeAgain');

  return (
    <Screen
      title={t('history.title')}
      isScrollable={false}
      isPadded={false}
      footer={<Button label={startLabel} onPress={() => router.push(`/screenings/${tool}`)} />}
    >
      <ScreenList
        {...refreshProps}
        data={toolRecords.toReversed()}
        ItemSeparatorComponent={ListDivider}
        renderItem={({ item }) => <HistoryRow record={item} />}
        ListHeaderComponent={
          <Column gap="xl">
            <ChipGroup
              label={t('history.filter')}
              options={SCREENING_TOOLS.map((value) => ({ value, label: t(`tools.${value}.name`) }))}
              value={tool}
              onChange={(value) => router.setParams({ tool: value })}
            />
            <ToolSummary tool={tool} records={toolRecords} />
          </Column>
        }
      />
    </Screen>
  );
}
