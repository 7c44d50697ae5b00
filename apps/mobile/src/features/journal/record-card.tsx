import { createSearchExcerpt } from '@wellness/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Card, PressableCard } from '../../ui/card';
import { moodColors, type Color, type ColorScheme } from '../../ui/colors';
import { getHandwritingStyle } from '../../ui/handwriting';
import { HandwritingText } from '../../ui/handwriting-text';
import { Column, Row } from '../../ui/layout';
import { MoodCharacter } from '../../ui/mood-character';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { getRecordEntry, getWrittenText, type JournalRecord } from './journal-records';
import { RecordBadges } from './record-badges';
import { useJournalRecord } from './use-journal-records';
import { useRecordTitle } from './use-record-title';

const EXCERPT_SCALE = 0.9;

// Slanted glyphs overhang backgroundColor, so textColor must also contrast with the card.
const MATCH_COLORS = {
  light: { textColor: 'onAccent', backgroundColor: 'accent' },
  dark: { textColor: 'accent', backgroundColor: 'study' },
} as const;

interface RecordCardProps {
  recordId: string;
  /** False below a heading that names the date. */
  hasDate?: boolean;
  /** Search terms to highlight. */
  terms?: readonly string[];
  /** A card has either onPress or renderActions, because pressables must not nest. */
  onPress?: (recordId: string) => void;
  renderActions?: (record: JournalRecord) => ReactNode;
}

function getCardColor(record: JournalRecord, colorScheme: ColorScheme): Color {
  if (record.type === 'check_in') return moodColors[record.data.moodEntry.mood].container[colorScheme];
  return record.data.kind === 'supporter' ? 'accentContainer' : 'surface';
}

/** Reads its own record, so that a list reads only the rows that it mounts. */
export function RecordCard({ recordId, ...summaryProps }: RecordCardProps) {
  const { t } = useTranslation(['journal', 'common']);
  const { data: record, isError, retry } = useJournalRecord(recordId);
  if (!isError) return record && <RecordSummary record={record} {...summaryProps} />;
  return (
    <Notice
      kind="error"
      isAnnounced={false}
      message={t('readError.page.title')}
      action={{ label: t('common:actions.retry'), onPress: retry }}
    />
  );
}

function RecordSummary({
  record,
  hasDate = true,
  terms,
  onPress,
  renderActions,
}: Omit<RecordCardProps, 'recordId'> & { record: JournalRecord }) {
  const { formatLocalDate, formatTime } = useFormatters();
  const { colors, colorScheme, fontScale, isLargeText } = useTheme();
  const title = useRecordTitle()(record);
  const excerpt = useMemo(() => createSearchExcerpt(getWrittenText(record), terms ?? []), [record, terms]);
  const entry = getRecordEntry(record);
  const time = formatTime(record.createdAt);
  const ellipsisStyle = {
    ...getHandwritingStyle('latin', entry.font, EXCERPT_SCALE * fontScale),
    color: colors.textPrimary,
  };
  const matchColors = MATCH_COLORS[colorScheme];
  const cardProps = { color: getCardColor(record, colorScheme), style: styles.card };

  const content = (
    <Row gap="md">
      <Column gap="xs" style={styles.fill}>
        <Row wrap style={[styles.heading, { columnGap: spacing.sm * fontScale }]}>
          <Text variant="heading">{hasDate ? formatLocalDate(record.localDate, 'weekdayDay') : time}</Text>
          <Row>
            {hasDate && (
              <Text variant="caption" color="textSecondary">
                {time}
              </Text>
            )}
            <RecordBadges entry={entry} />
          </Row>
        </Row>
        {title !== '' && (
          <Text variant="label" color="textSecondary">
            {title}
          </Text>
        )}
        {excerpt.length > 0 && (
          <NativeText allowFontScaling={false} numberOfLines={isLargeText ? 4 : 2} style={ellipsisStyle}>
            {excerpt.map(({ text, isMatch }, index) => (
              <HandwritingText
                key={index}
                font={entry.font}
                scale={EXCERPT_SCALE}
                color={isMatch ? matchColors.textColor : 'textPrimary'}
                style={isMatch && { backgroundColor: colors[matchColors.backgroundColor] }}
              >
                {text}
              </HandwritingText>
            ))}
          </NativeText>
        )}
      </Column>
      {record.type === 'check_in' && <MoodCharacter mood={record.data.moodEntry.mood} size={48} isAnimated={false} />}
    </Row>
  );

  if (onPress === undefined) {
    return (
      <Card {...cardProps}>
        {content}
        {renderActions?.(record)}
      </Card>
    );
  }
  return (
    <PressableCard {...cardProps} label={null} onPress={() => onPress(record.id)}>
      {content}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  fill: { flex: 1 },
  heading: { rowGap: 0 },
});
