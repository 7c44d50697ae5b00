import { useLocalSearchParams } from 'expo-router';
import { openBookAtRecord } from '../journal-navigation';
import { PageBrowser } from './page-browser';
import { PAGE_FILTERS } from './search-index';

export function PagesScreen() {
  const params = useLocalSearchParams<{ filter?: string }>();
  const initialFilter = PAGE_FILTERS.find((filter) => filter === params.filter);
  return <PageBrowser bookId={null} initialFilter={initialFilter} onSelect={openBookAtRecord} />;
}
