import { router, useIsFocused } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAccountServices } from '../../data/services-context';
import type { ValueStore } from '../../data/values/value-store';
import { useFormatters } from '../../i18n/use-formatters';
import { PressableCard } from '../../ui/card';
import { IconDiamond } from '../../ui/diamond';
import { HandwritingText } from '../../ui/handwriting-text';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { getEntryText } from '../journal/journal-records';
import { listDrafts, type EntryDraft } from './entry-draft';

const EXCERPT_WORD_COUNT = 12;

function DraftCard({ draft: { entryId, baseVersion, localDate, entry } }: { draft: EntryDraft }) {
  const { t } = useTranslation('journal-editor');
  const { colors, iconScale, isLargeText } = useTheme();
  const date = useFormatters().formatLocalDate(localDate, 'dayShortMonth');
  const excerpt = getEntryText(entry).trim().split(/\s+/, EXCERPT_WORD_COUNT).join(' ');
  return (
    <PressableCard
      label={null}
      color="accentContainer"
      onPress={() => router.push({ pathname: '/write', params: { entryId } })}
      style={styles.card}
    >
      {!isLargeText && <IconDiamond icon={NotePencilIcon} tint="breathing" />}
      <View style={styles.text}>
        <Text variant="label">{t(baseVersion === null ? 'drafts.newPage' : 'drafts.changes', { date })}</Text>
        {excerpt === '' ? (
          <Text variant="bodySmall">{t('drafts.noText')}</Text>
        ) : (
          <HandwritingText font={entry.font} color="textPrimary" scale={0.85} numberOfLines={1}>
            {excerpt}
          </HandwritingText>
        )}
      </View>
      <CaretRightIcon size={18 * iconScale} weight="bold" color={colors.textPrimary} />
    </PressableCard>
  );
}

/** One card for each unfinished page of a book, or of the personal journal. */
export function DraftRecoveryCard({ bookId = null }: { bookId?: string | null }) {
  const { accountValues } = useAccountServices();
  const isFocused = useIsFocused();
  // Listing scans every storage key, which must not happen on each keystroke in an editor above this screen.
  const selectDrafts = useShallow((store: ValueStore) => (isFocused ? listDrafts(store) : []));
  const drafts = useSyncExternalStore(accountValues.subscribe, () => selectDrafts(accountValues));
  // The personal journal lists every draft, so that one stays reachable after its author has left the book.
  const visibleDrafts = drafts.filter((draft) => bookId === null || draft.bookId === bookId);
  if (visibleDrafts.length === 0) return null;
  return (
    <Column>
      {visibleDrafts.map((draft) => (
        <DraftCard key={draft.entryId} draft={draft} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
