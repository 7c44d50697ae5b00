import { router } from 'expo-router';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useSharedBooksPath } from './use-shared-books-path';

export function SharedBooksRow() {
  const { t } = useTranslation('shared-books');
  const sharedBooksPath = useSharedBooksPath();
  return (
    <ListRow
      icon={BooksIcon}
      tint="relaxation"
      title={t('title')}
      description={t('rowDescription')}
      onPress={() => router.push(sharedBooksPath)}
    />
  );
}
