import { getRecentDateRange, groupRecordsByDay } from '@wellness/domain';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRecords } from '../../data/records/use-records';
import { useToday } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import { Card } from '../../ui/card';
import { moodColors } from '../../ui/colors';
import { Diamond } from '../../ui/diamond';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { MoodCharacter } from '../../ui/mood-character';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { CheckInReadError } from './check-in-read-error';
import { DayListSheet, type CheckInDay } from './day-list-sheet';

const DAY_COUNT = 7;
const MAX_CHARACTER_SIZE = 39;
const CHARACTER_WINDOW_FRACTION = 0.1;

function EmptyDayMark({ size, isToday }: { size: number; isToday: boolean }) {
  const { colors } = useTheme();
  if (!isToday) return <Diamond size={size * 0.6} borderColor="borderStrong" />;
  return (
    <Diamond size={size * 0.85} color="primary">
      <PlusIcon size={size * 0.38} weight="bold" color={colors.onPrimary} />
    </Diamond>
  );
}

function DayColumn({ day, isToday }: { day: CheckInDay; isToday: boolean }) {
  const { t } = useTranslation(['mood', 'common']);
  const { formatLocalDate } = useFormatters();
  const size = Math.min(MAX_CHARACTER_SIZE, useWindowDimensions().width * CHARACTER_WINDOW_FRACTION);
  const mood = day.records.at(-1)?.data.moodEntry.mood;
  const label = t('week.day', {
    day: formatLocalDate(day.localDate, 'weekday'),
    mood: mood ? t(`common:moods.${mood}`) : t('week.noCheckIn'),
  });
  return (
    <Column role="img" aria-label={label} gap="xxs" align="center">
      <View style={[styles.character, { width: size, height: size }]}>
        {mood ? <MoodCharacter mood={mood} size={size} /> : <EmptyDayMark size={size} isToday={isToday} />}
      </View>
      <Text variant="caption" weight="bold" color={isToday ? 'textPrimary' : 'textSecondary'}>
        {formatLocalDate(day.localDate, 'narrowWeekday')}
      </Text>
    </Column>
  );
}

/** Shows the latest mood of each of the last seven days. */
export function WeekCard() {
  const { t } = useTranslation('mood');
  const { colorScheme } = useTheme();
  const today = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const range = getRecentDateRange(today, DAY_COUNT);
  const { data: records, isError, retry } = useRecords('check_in', { range });
  if (isError) return <CheckInReadError onRetry={retry} />;

  const days = groupRecordsByDay(records, range);

  return (
    <Card color={moodColors.calm.container[colorScheme]}>
      <SectionHeader
        title={t('week.title')}
        action={{ label: t('week.trends'), onPress: () => router.push('/trends') }}
      />
      <PressableScale
        label={null}
        accessibilityHint={t('week.openHint')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.days}
      >
        {days.map((day) => (
          <DayColumn key={day.localDate} day={day} isToday={day.localDate === today} />
        ))}
      </PressableScale>
      {records.length === 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t('week.empty')}
        </Text>
      )}
      <DayListSheet
        title={t('week.title')}
        days={days}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  character: { alignItems: 'center', justifyContent: 'center' },
});
