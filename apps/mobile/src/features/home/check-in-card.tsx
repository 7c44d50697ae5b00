import { MOODS } from '@wellness/domain';
import { router } from 'expo-router';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRecords } from '../../data/records/use-records';
import { useToday } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import { createAccessibleName } from '../../ui/accessible-name';
import { PressableCard } from '../../ui/card';
import { moodColors } from '../../ui/colors';
import { Row } from '../../ui/layout';
import { MoodCharacter } from '../../ui/mood-character';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, radii, spacing } from '../../ui/tokens';
import type { CheckInRecord } from '../mood/check-in-form';
import { CheckInReadError } from '../mood/check-in-read-error';

const MAX_SMALL_CHARACTER_SIZE = 39;
const MAX_LARGE_CHARACTER_SIZE = 72;
const LARGE_CHARACTER_WINDOW_FRACTION = 0.18;
/** In a narrower window, the action's label would wrap the question. */
const MIN_WINDOW_WIDTH_FOR_ACTION_LABEL = 375;
const ACTION_TEXT_PROPS = { variant: 'label', weight: 'bold', color: 'link' } as const;

const openCheckIn = () => router.push('/check-in');

function CheckInPromptCard() {
  const { t } = useTranslation('home');
  const { colors, iconScale, isLargeText } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const contentWidth = windowWidth - 2 * (layout.screenPadding + spacing.lg);
  const characterSize = Math.min(MAX_SMALL_CHARACTER_SIZE, contentWidth / MOODS.length);
  const hasActionLabel = isLargeText || windowWidth >= MIN_WINDOW_WIDTH_FOR_ACTION_LABEL;
  return (
    <PressableCard label={createAccessibleName(t('checkIn.question'), t('checkIn.action'))} onPress={openCheckIn}>
      <Row wrap={isLargeText} justify="space-between">
        <Text variant="heading" style={styles.question}>
          {t('checkIn.question')}
        </Text>
        <Row gap="xs">
          {hasActionLabel && <Text {...ACTION_TEXT_PROPS}>{t('checkIn.action')}</Text>}
          <ArrowRightIcon size={(hasActionLabel ? 15 : 20) * iconScale} weight="bold" color={colors.link} />
        </Row>
      </Row>
      <View style={styles.characters}>
        {MOODS.map((mood) => (
          <MoodCharacter key={mood} mood={mood} size={characterSize} />
        ))}
      </View>
    </PressableCard>
  );
}

function LatestCheckInCard({ record }: { record: CheckInRecord }) {
  const { t } = useTranslation(['home', 'common']);
  const { colors, colorScheme, isLargeText } = useTheme();
  const { mood, tags } = record.data.moodEntry;
  const characterSize = Math.min(
    MAX_LARGE_CHARACTER_SIZE,
    useWindowDimensions().width * LARGE_CHARACTER_WINDOW_FRACTION,
  );
  const time = useFormatters().formatTime(record.createdAt);
  return (
    <PressableCard
      label={null}
      accessibilityHint={isLargeText ? undefined : t('checkIn.repeatHint')}
      color={moodColors[mood].container[colorScheme]}
      onPress={openCheckIn}
      style={styles.latestCard}
    >
      <MoodCharacter mood={mood} size={characterSize} />
      <View style={styles.summary}>
        <Text variant="caption" color="textSecondary">
          {t('checkIn.time', { time })}
        </Text>
        <Text variant="title">{t(`common:moods.${mood}`)}</Text>
        {tags.length > 0 && (
          <Text variant="bodySmall" color="textSecondary">
            {tags.map((tag) => t(`common:moodTags.${tag}`)).join(' · ')}
          </Text>
        )}
        {isLargeText && <Text {...ACTION_TEXT_PROPS}>{t('checkIn.repeatHint')}</Text>}
      </View>
      {!isLargeText && (
        <View style={[styles.addIcon, { backgroundColor: colors.primary }]}>
          <PlusIcon size={20} weight="bold" color={colors.onPrimary} />
        </View>
      )}
    </PressableCard>
  );
}

export function CheckInCard() {
  const today = useToday();
  const { data: records, isError, retry } = useRecords('check_in', { range: { from: today, to: today } });
  const latestRecord = records?.at(-1);
  return (
    <>
      {latestRecord ? <LatestCheckInCard record={latestRecord} /> : <CheckInPromptCard />}
      {isError && <CheckInReadError onRetry={retry} />}
    </>
  );
}

const styles = StyleSheet.create({
  question: { flexShrink: 1 },
  characters: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xxs },
  latestCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  addIcon: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
