import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLineDownIcon } from 'phosphor-react-native/src/icons/CaretLineDown';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { getYear } from '../journal/calendar/get-year';
import type { EntryDraft } from './entry-draft';
import { PageAudience } from './page-audience';
import { getTextPadding } from './page-css';
import type { EditorTools } from './use-editor-tools';

/** The page's date, which opens the calendar, and its audience. */
export function PageHeadingRow({ draft, tools }: { draft: EntryDraft; tools: EditorTools }) {
  const { t } = useTranslation('journal-editor');
  const { colors, isLargeText } = useTheme();
  const { localDate, bookId, entry } = draft;
  const isCurrentYear = getYear(localDate) === getYear(useToday());
  const fullDateStyle = isCurrentYear ? 'dayMonth' : 'dayMonthYear';
  const isDateShort = tools.isKeyboardVisible || (isLargeText && isCurrentYear);
  const date = useFormatters().formatLocalDate(localDate, isDateShort ? 'dayShortMonth' : fullDateStyle);
  return (
    <Row style={[styles.row, { paddingLeft: getTextPadding(entry.paper, entry.font, 1).paddingLeft }]}>
      <Row wrap={isLargeText} style={[styles.details, isLargeText && styles.largeDetails]}>
        <PressableScale
          label={t('date.change', { date })}
          onPress={() => tools.openSheet({ name: 'date' })}
          style={styles.date}
        >
          <Text variant="heading" style={styles.dateText}>
            {date}
          </Text>
          <CaretDownIcon size={14} weight="bold" color={colors.textPrimary} />
        </PressableScale>
        <PageAudience bookId={bookId} />
      </Row>
      {tools.isKeyboardVisible && (
        <IconButton icon={CaretLineDownIcon} variant="plain" label={t('hideKeyboard')} onPress={tools.hideKeyboard} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.lg },
  details: { flex: 1 },
  largeDetails: { rowGap: 0, paddingVertical: spacing.sm },
  date: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: layout.minTouchTarget,
  },
  dateText: { flexShrink: 1 },
});
