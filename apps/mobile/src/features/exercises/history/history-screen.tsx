import {
  addDaysToLocalDate,
  countSessionMinutes,
  findExercise,
  type ExerciseSession,
  type LocalDate,
} from '@wellness/domain';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LocalRecord } from '../../../data/records/record-reader';
import { useRecordKeys, useRecords } from '../../../data/records/use-records';
import { useToday } from '../../../data/use-current-time';
import { useFormatters } from '../../../i18n/use-formatters';
import { artworks } from '../../../ui/artworks';
import { Diamond } from '../../../ui/diamond';
import { SectionHeader } from '../../../ui/headings';
import { Illustration } from '../../../ui/illustration';
import { Column } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { ScreenList } from '../../../ui/screen-list';
import { StateView } from '../../../ui/state-view';
import { spacing } from '../../../ui/tokens';
import { usePullToRefresh } from '../../sync/use-pull-to-refresh';
import { useDayLabel } from '../../mood/use-day-label';
import { ArtworkBanner } from '../artwork-banner';
import { ARTWORK_BY_CATEGORY, getExerciseArtwork } from '../exercise-artwork';
import { openExercise } from '../open-exercise';
import { useExerciseText } from '../use-exercise-text';

const SESSION_TYPES = ['exercise_session'] as const;
const SUMMARY_DAY_COUNT = 7;

function SessionRow({ record: { data, createdAt } }: { record: LocalRecord<'exercise_session'> }) {
  const { t } = useTranslation('exercises');
  const { formatTime } = useFormatters();
  const getText = useExerciseText(data.exerciseId);
  const exercise = findExercise(data.exerciseId);
  // A newer app version on another device can record an exercise that this one lacks.
  if (exercise === undefined) return null;

  const minutes = countSessionMinutes([data]);
  return (
    <ListRow
      leading={
        <Diamond size={52} color={exercise.category}>
          <Illustration artwork={getExerciseArtwork(exercise)} width={32} />
        </Diamond>
      }
      title={getText('title')}
      description={formatTime(createdAt)}
      value={minutes === 0 ? t('underOneMinute') : t('minutes', { count: minutes })}
      onPress={() => openExercise(exercise.id)}
    />
  );
}

function DaySection({ date }: { date: LocalDate }) {
  const { t } = useTranslation(['exercises', 'common']);
  const getDayLabel = useDayLabel();
  const { data: records, isError, retry } = useRecords('exercise_session', { range: { from: date, to: date } });

  return (
    <Column gap="xxs" style={styles.section}>
      <SectionHeader variant="caption" title={getDayLabel(date)} />
      {isError ? (
        <Notice
          kind="error"
          message={t('history.errorMessage')}
          action={{ label: t('common:actions.retry'), icon: ArrowClockwiseIcon, onPress: retry }}
        />
      ) : (
        <List>
          {records.toReversed().map((record) => (
            <SessionRow key={record.id} record={record} />
          ))}
        </List>
      )}
    </Column>
  );
}

function RecentSummary({ sessions }: { sessions: ExerciseSession[] }) {
  const { t } = useTranslation('exercises');
  if (sessions.length === 0) return null;
  return (
    <Column style={styles.section}>
      <ArtworkBanner
        tint="grounding"
        artwork={ARTWORK_BY_CATEGORY.grounding}
        caption={t('history.recent')}
        title={t('history.sessionCount', { count: sessions.length })}
        message={t('history.minuteCount', { count: Math.max(1, countSessionMinutes(sessions)) })}
      />
    </Column>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation(['exercises', 'common']);
  const today = useToday();
  const refreshProps = usePullToRefresh();
  const keys = useRecordKeys(SESSION_TYPES);
  const dates = [...new Set(keys.data?.map(({ localDate }) => localDate))].reverse();
  const recentRange = { from: addDaysToLocalDate(today, 1 - SUMMARY_DAY_COUNT), to: today };
  const recentRecords = useRecords('exercise_session', { range: recentRange });

  if (keys.isError || recentRecords.isError) {
    const action = {
      label: t('common:actions.retry'),
      icon: ArrowClockwiseIcon,
      onPress: keys.isError ? keys.retry : recentRecords.retry,
    };
    return (
      <Screen title={t('history.title')}>
        <StateView kind="error" title={t('history.errorTitle')} message={t('history.errorMessage')} action={action} />
      </Screen>
    );
  }
  if (dates.length === 0) {
    return (
      <Screen title={t('history.title')}>
        <StateView
          kind="empty"
          artwork={artworks.emptyTrends}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{ label: t('history.emptyAction'), onPress: () => openExercise('physiological-sigh') }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('history.title')} isScrollable={false} isPadded={false}>
      <ScreenList
        {...refreshProps}
        data={dates.map((date) => ({ id: date }))}
        ListHeaderComponent={<RecentSummary sessions={recentRecords.data.map(({ data }) => data)} />}
        renderItem={({ item }) => <DaySection date={item.id} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.xl },
});
