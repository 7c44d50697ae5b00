import type { SharedBook } from '@wellness/domain';
import { router } from 'expo-router';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../data/services-context';
import { Card } from '../../ui/card';
import { List, ListRow } from '../../ui/list-row';
import { BookFormSheet } from './book-form-sheet';
import { LeaveBookSheet } from './leave-book-sheet';

export function BookSettings({ book }: { book: SharedBook }) {
  const { t } = useTranslation('shared-books');
  const { userId } = useAccountServices();
  const [sheetName, setSheetName] = useState<'edit' | 'leave' | null>(null);
  return (
    <>
      <Card>
        <List>
          {book.ownerId === userId && (
            <ListRow
              icon={PaletteIcon}
              tint="breathing"
              title={t('form.editTitle')}
              onPress={() => setSheetName('edit')}
            />
          )}
          <ListRow
            icon={TrashIcon}
            tint="grounding"
            title={t('book.trash')}
            onPress={() => router.push({ pathname: '/trash', params: { bookId: book.id } })}
          />
          <ListRow icon={SignOutIcon} tint="cbt" title={t('leave.row')} onPress={() => setSheetName('leave')} />
        </List>
      </Card>
      {sheetName === 'edit' && <BookFormSheet book={book} onClose={() => setSheetName(null)} />}
      {sheetName === 'leave' && <LeaveBookSheet book={book} onClose={() => setSheetName(null)} />}
    </>
  );
}
