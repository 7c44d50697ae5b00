import { MOODS, parseSearchTerms, type Mood } from '@wellness/domain';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '../../../ui/chip';
import { Screen } from '../../../ui/screen';
import { SkeletonList } from '../../../ui/skeleton';
import { TextField } from '../../../ui/text-field';
import { spacing } from '../../../ui/tokens';
import { EmptyBookView } from '../empty-book-view';
import { ReadErrorView } from '../read-error-view';
import { RecordList } from '../record-list';
import { useNewestKeys } from '../use-journal-records';
import { PAGE_FILTERS, type PageFilter, type SearchCriteria } from './search-index';
import { SearchResults } from './search-results';
import { usePageSearch } from './use-page-search';

const QUERY_MAX_LENGTH = 200;

interface PageBrowserProps {
  bookId: string | null;
  initialFilter?: PageFilter;
  onSelect: (recordId: string) => void;
  /** Replaces the back button with a close button. */
  onClose?: () => void;
}

/** The book as a list, newest first, with search and filters. */
export function PageBrowser({ bookId, initialFilter = 'all', onSelect, onClose }: PageBrowserProps) {
  const { t } = useTranslation(['journal', 'common']);
  const { keys, isError, retry } = useNewestKeys({ bookId });
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const [mood, setMood] = useState<Mood | 'any'>('any');
  const [wasFieldFocused, setWasFieldFocused] = useState(false);

  const criteria = useMemo((): SearchCriteria | null => {
    const terms = parseSearchTerms(query);
    if (terms.length === 0 && filter === 'all') return null;
    return { terms, filter, mood: filter === 'mood' && mood !== 'any' ? mood : null };
  }, [query, filter, mood]);
  // Indexing starts on focus, so it is usually complete before the first word is typed.
  const results = usePageSearch(keys, criteria, wasFieldFocused || criteria !== null);

  function clearCriteria() {
    setQuery('');
    setFilter('all');
  }

  const moodFilter = filter === 'mood' && (
    <ChipGroup<Mood | 'any'>
      variant="suggestion"
      label={t('search.moodFilter')}
      options={[
        { value: 'any', label: t('search.anyMood') },
        ...MOODS.map((value) => ({ value, label: t(`common:moods.${value}`) })),
      ]}
      value={mood}
      onChange={setMood}
    />
  );

  function renderList() {
    if (criteria === null) return <RecordList keys={keys} onPress={onSelect} />;
    if (results === null) return <SkeletonList />;
    return <SearchResults results={results} moodFilter={moodFilter} onSelect={onSelect} onClear={clearCriteria} />;
  }

  const screenProps = { title: t('search.title'), navigation: onClose ? 'close' : 'back', onBack: onClose } as const;
  if (keys.length === 0) {
    return (
      <Screen {...screenProps}>
        {isError ? <ReadErrorView onRetry={retry} /> : <EmptyBookView bookId={bookId} />}
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} isScrollable={false} contentStyle={styles.content}>
      <TextField
        label={t('search.field')}
        placeholder={t('search.field')}
        isLabelHidden
        icon={MagnifyingGlassIcon}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setWasFieldFocused(true)}
        maxLength={QUERY_MAX_LENGTH}
        autoCapitalize="none"
        enterKeyHint="search"
        clearButtonMode="while-editing"
      />
      <ChipGroup
        isScrollable
        label={t('search.filter')}
        options={PAGE_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {renderList()}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
