import { isScreeningTool, SCREENING_TOOLS, type ScreeningTool } from '@wellness/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/records/use-records';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { HistoryRow } from './history-row';
import { INSTRUMENTS } from './instruments';
import { ResultsErrorView } from './results-error-view';
import { ScoreChart } from './score-chart';
import { listScoresUntil, type ResultRecord } from './score-history';

function ToolHistory({ tool, records }: { tool: ScreeningTool; records: ResultRecord[] }) {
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
      <Column gap="xxs">
        <SectionHeader title={t('chart.allResults')} detail={INSTRUMENTS[tool].name} />
        <List>
          {records.toReversed().map((record) => (
            <HistoryRow key={record.id} record={record} />
          ))}
        </List>
      </Column>
    </>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation('screenings');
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
      footer={<Button label={startLabel} onPress={() => router.push(`/screenings/${tool}`)} />}
    >
      <ChipGroup
        label={t('history.filter')}
        options={SCREENING_TOOLS.map((value) => ({ value, label: t(`tools.${value}.name`) }))}
        value={tool}
        onChange={(value) => router.setParams({ tool: value })}
      />
      <ToolHistory tool={tool} records={toolRecords} />
    </Screen>
  );
}
