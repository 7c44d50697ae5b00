import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/use-formatters';
import { useAnnouncement } from '../../../ui/announce';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { StateView } from '../../../ui/state-view';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { journalArtworks } from '../journal-artworks';
import { RecordList } from '../record-list';
import type { usePageSearch } from './use-page-search';

interface SearchResultsProps {
  results: NonNullable<ReturnType<typeof usePageSearch>>;
  /** Scrolls with the results, because it can be several rows high. */
  moodFilter: ReactNode;
  onSelect: (recordId: string) => void;
  onClear: () => void;
}

export function SearchResults({ results, moodFilter, onSelect, onClear }: SearchResultsProps) {
  const { criteria, keys, unreadableCount } = results;
  const { t } = useTranslation('journal');
  const { formatNumber } = useFormatters();
  const summary = t('search.resultCount', { count: keys.length, total: formatNumber(keys.length) });
  const emptyKind = criteria.filter === 'favorite' && criteria.terms.length === 0 ? 'noFavorites' : 'noResults';
  useAnnouncement(summary);

  return (
    <RecordList
      // New terms or a new filter start at the top of the list. A new mood leaves moodFilter mounted and focused.
      key={JSON.stringify([criteria.terms, criteria.filter])}
      keys={keys}
      terms={criteria.terms}
      onPress={onSelect}
      header={
        <Column gap="md" style={styles.header}>
          {moodFilter}
          {unreadableCount > 0 && <Notice kind="error" message={t('search.unreadable', { count: unreadableCount })} />}
          {keys.length > 0 && <Text variant="label">{summary}</Text>}
        </Column>
      }
      emptyView={
        <View style={styles.empty}>
          <StateView
            kind="empty"
            isCompact
            artwork={journalArtworks[emptyKind]}
            title={t(`search.${emptyKind}.title`)}
            message={t(`search.${emptyKind}.message`)}
            secondaryAction={{ label: t('search.showAll'), onPress: onClear }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs }, empty: { paddingTop: spacing.xxxl } });
