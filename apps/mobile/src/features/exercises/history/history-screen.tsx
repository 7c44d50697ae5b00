import { countDaysBetween, countSessionMinutes, findExercise } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalRecord } from '../../../data/records/record-reader';
import { useRecordKeys, useRecords } from '../../../data/records/use-records';
import { useToday } from '../../../data/use-current-time';
import { useFormatters } from '../../../i18n/use-formatters';
import { artworks } from '../../../ui/artworks';
import { Button } from '../../../ui/button';
import { Diamond } from '../../../ui/diamond';
import { SectionHeader } from '../../../ui/headings';
import { Illustration } from '../../../ui/illustration';
import { Column } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { StateView } from '../../../ui/state-view';
import { useDayLabel } from '../../mood/use-day-label';
import { ArtworkBanner } from '../artwork-banner';
import { getExerciseArtwork } from '../exercise-artwork';
import { openExercise } from '../open-exercise';
import { useExerciseText } from '../use-exercise-text';

const SESSION_TYPES = ['exercise_session'] as const;
const DATE_COUNT_PER_PAGE = 14;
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
          <Illustration artwork={getExerciseArtwork(exercise)} width={36} />
        </Diamond>
      }
      title={getText('title')}
      description={formatTime(createdAt)}
      value={minutes === 0 ? t('underOneMinute') : t('minutes', { count: minutes })}
      onPress={() => openExercise(exercise.id)}
    />
  );
}

function HistoryContent() {
  const { t } = useTranslation(['exercises', 'common']);
  const getDayLabel = useDayLabel();
  const today = useToday();
  const [dateCount, setDateCount] = useState(DATE_COUNT_PER_PAGE);
  const keys = useRecordKeys(SESSION_TYPES);
  const allDates = [...new Set(keys.data?.map(({ localDate }) => localDate))].reverse();
  const dates = allDates.slice(0, dateCount);
  const records = useRecords('exercise_session', { range: { from: dates.at(-1) ?? today, to: dates[0] ?? today } });

  if (keys.isError || records.isError) {
    const action = { label: t('common:actions.retry'), onPress: keys.isError ? keys.retry : records.retry };
    return (
      <StateView kind="error" title={t('history.errorTitle')} message={t('history.errorMessage')} action={action} />
    );
  }
  if (dates.length === 0) {
    return (
      <StateView
        kind="empty"
        artwork={artworks.emptyTrends}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        action={{ label: t('history.emptyAction'), onPress: () => openExercise('physiological-sigh') }}
      />
    );
  }

  const recentSessions = records.data
    .filter(({ localDate }) => countDaysBetween(localDate, today) < SUMMARY_DAY_COUNT)
    .map(({ data }) => data);
  return (
    <>
      {recentSessions.length > 0 && (
        <ArtworkBanner
          tint="grounding"
          artwork={artworks.categoryGrounding}
          caption={t('history.recent')}
          title={t('history.sessionCount', { count: recentSessions.length })}
          message={t('history.minuteCount', { count: Math.max(1, countSessionMinutes(recentSessions)) })}
        />
      )}
      {dates.map((date) => (
        <Column key={date} gap="xxs">
          <SectionHeader variant="caption" title={getDayLabel(date)} />
          <List>
            {records.data
              .filter(({ localDate }) => localDate === date)
              .reverse()
              .map((record) => (
                <SessionRow key={record.id} record={record} />
              ))}
          </List>
        </Column>
      ))}
      {allDates.length > dateCount && (
        <Button
          variant="secondary"
          label={t('history.showMore')}
          onPress={() => setDateCount(dateCount + DATE_COUNT_PER_PAGE)}
        />
      )}
    </>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation('exercises');
  return (
    <Screen title={t('history.title')}>
      <HistoryContent />
    </Screen>
  );
}
