import { router } from 'expo-router';
import { PencilSimpleLineIcon } from 'phosphor-react-native/src/icons/PencilSimpleLine';
import { useTranslation } from 'react-i18next';
import { StateView } from '../../ui/state-view';
import { useIsBookReadOnly } from '../shared-books/use-books';
import { getBookParams, openNewEntry } from './journal-navigation';

export function EmptyBookView({ bookId }: { bookId: string | null }) {
  const { t } = useTranslation(['journal', 'shared-books']);
  if (useIsBookReadOnly(bookId)) {
    return <StateView kind="empty" title={t('shared-books:lapsed.title')} message={t('shared-books:lapsed.member')} />;
  }
  return (
    <StateView
      kind="empty"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('writePage'), icon: PencilSimpleLineIcon, onPress: () => openNewEntry(bookId) }}
      secondaryAction={{
        label: t('empty.prompt'),
        onPress: () => router.push({ pathname: '/prompts', params: getBookParams(bookId) }),
      }}
    />
  );
}
