import {
  BOOK_TITLE_MAX_GRAPHEME_COUNT,
  BOOK_TYPES,
  countGraphemes,
  type BookDetails,
  type SharedBook,
} from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useServices } from '../../data/services-context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Segments } from '../../ui/segments';
import { TextField } from '../../ui/text-field';
import { openSharedBook } from './book-navigation';
import { CoverPicker } from './cover-picker';
import { useSaveBook } from './use-books';

const NEW_BOOK_DETAILS: BookDetails = { title: '', type: 'family', cover: 'stones' };

/** Edits book. Without one, it creates a book and opens it. */
export function BookFormSheet({ book, onClose }: { book?: SharedBook; onClose: () => void }) {
  const { t } = useTranslation(['shared-books', 'common']);
  const { random } = useServices();
  const getErrorMessage = useErrorMessage();
  const initialDetails = book ?? NEW_BOOK_DETAILS;
  const [bookId] = useState(() => book?.id ?? random.generateId());
  const [title, setTitle] = useState(initialDetails.title);
  const [type, setType] = useState(initialDetails.type);
  const [cover, setCover] = useState(initialDetails.cover);
  const [shouldShowError, setShouldShowError] = useState(false);
  const { mutate: saveBook, isPending, error } = useSaveBook(bookId);
  const graphemeCount = countGraphemes(title.trim());
  const isTitleValid = graphemeCount > 0 && graphemeCount <= BOOK_TITLE_MAX_GRAPHEME_COUNT;

  function handleSaved() {
    onClose();
    if (book === undefined) openSharedBook(bookId);
  }

  function submitForm() {
    setShouldShowError(true);
    if (isTitleValid) saveBook({ title, type, cover }, { onSuccess: handleSaved });
  }

  return (
    <ConfirmSheet
      isVisible
      hasUnsavedText={title !== initialDetails.title}
      onClose={onClose}
      title={t(book ? 'form.editTitle' : 'start')}
      confirmLabel={book ? t('common:actions.save') : t('form.create')}
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={submitForm}
    >
      <Segments
        label={t('form.type')}
        options={BOOK_TYPES.map((value) => ({ value, label: t(`form.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <TextField
        label={t('form.title')}
        value={title}
        onChangeText={setTitle}
        maxGraphemeCount={BOOK_TITLE_MAX_GRAPHEME_COUNT}
        error={shouldShowError && !isTitleValid ? t('form.titleInvalid') : undefined}
      />
      <CoverPicker value={cover} onChange={setCover} />
    </ConfirmSheet>
  );
}
