import type { LocalDate, RecordDay } from '@wellness/domain';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { moodColors } from '../../ui/colors';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { ListSheet } from '../../ui/list-sheet';
import { MoodCharacter } from '../../ui/mood-character';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, shapes, spacing } from '../../ui/tokens';
import type { CheckInRecord } from './check-in-form';
import { useDayLabel } from './use-day-label';

export type CheckInDay = RecordDay<CheckInRecord>;

interface CheckInButtonProps {
  record: CheckInRecord;
  dayLabel: string;
  onPress: () => void;
}

function CheckInButton({ record, dayLabel, onPress }: CheckInButtonProps) {
  const { t } = useTranslation(['mood', 'common']);
  const { colors, colorScheme } = useTheme();
  const { mood } = record.data.moodEntry;
  const moodName = t(`common:moods.${mood}`);
  const time = useFormatters().formatTime(record.createdAt);
  return (
    <PressableScale
      label={t('week.edit', { mood: moodName, day: dayLabel, time })}
      onPress={onPress}
      style={[
        styles.checkIn,
        { backgroundColor: moodColors[mood].container[colorScheme], borderColor: colors.divider },
      ]}
    >
      <MoodCharacter mood={mood} size={30} />
      <Text variant="label">{moodName}</Text>
      <Text variant="caption" color="textSecondary">
        {time}
      </Text>
    </PressableScale>
  );
}

interface DayListSheetProps {
  title: string;
  /** Oldest first. */
  days: CheckInDay[];
  isVisible: boolean;
  onClose: () => void;
}

export function DayListSheet({ title, days, isVisible, onClose }: DayListSheetProps) {
  const { t } = useTranslation('mood');
  const getDayLabel = useDayLabel();

  function openCheckIn(params: { id: string } | { date: LocalDate }) {
    onClose();
    router.push({ pathname: '/check-in', params });
  }

  function renderDay({ localDate, records }: CheckInDay) {
    const dayLabel = getDayLabel(localDate);
    return (
      <Row style={styles.day}>
        <Column gap="xs" style={styles.dayContent}>
          <Text variant="label">{dayLabel}</Text>
          <Row wrap gap="xs">
            {records.map((record) => (
              <CheckInButton
                key={record.id}
                record={record}
                dayLabel={dayLabel}
                onPress={() => openCheckIn({ id: record.id })}
              />
            ))}
            {records.length === 0 && (
              <Text variant="bodySmall" color="textSecondary">
                {t('week.noCheckIn')}
              </Text>
            )}
          </Row>
        </Column>
        <IconButton
          icon={PlusIcon}
          label={t('week.add', { day: dayLabel })}
          onPress={() => openCheckIn({ date: localDate })}
        />
      </Row>
    );
  }

  return (
    <ListSheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      message={t('week.sheetMessage')}
      data={[...days].reverse()}
      keyExtractor={({ localDate }) => localDate}
      renderItem={({ item }) => renderDay(item)}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.sm },
  dayContent: { flex: 1 },
  checkIn: {
    ...shapes.card,
    borderWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    maxWidth: '100%',
    minHeight: layout.minTouchTarget,
    paddingVertical: 7,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
});
