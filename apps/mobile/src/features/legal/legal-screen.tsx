import { LEGAL_PAGE_NAMES } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '../failures/not-found-screen';
import { LicensesView } from './licenses-view';
import { NoticeView } from './notice-view';

export function LegalScreen() {
  const params = useLocalSearchParams<{ name: string }>();
  const name = LEGAL_PAGE_NAMES.find((pageName) => pageName === params.name);
  if (name === undefined) return <NotFoundScreen />;
  return name === 'licenses' ? <LicensesView /> : <NoticeView name={name} />;
}
