import { isLanguage, LEGAL_PAGE_NAMES } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { ScreenLanguage } from '../../i18n/screen-language';
import { NotFoundScreen } from '../failures/not-found-screen';
import { LicensesView } from './licenses-view';
import { NoticeView } from './notice-view';

export function LegalScreen() {
  const params = useLocalSearchParams<{ name: string; language?: string }>();
  const name = LEGAL_PAGE_NAMES.find((pageName) => pageName === params.name);
  if (name === undefined) return <NotFoundScreen />;
  const view = name === 'licenses' ? <LicensesView /> : <NoticeView name={name} />;
  // A consent link passes the parent's language, which can differ from the app's.
  return isLanguage(params.language) ? <ScreenLanguage language={params.language}>{view}</ScreenLanguage> : view;
}
