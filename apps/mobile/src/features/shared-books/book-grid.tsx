import type { SharedBook } from '@wellness/domain';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { createAccessibleName } from '../../ui/accessible-name';
import { Column, Row } from '../../ui/layout';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, shapes, spacing } from '../../ui/tokens';
import { BookCover } from './book-cover';
import { openSharedBook } from './book-navigation';
import { useBookSummary } from './use-book-summary';

const ROW_COVER_WIDTH = 84;

interface BookTileProps {
  book: SharedBook;
  width: number;
  /** Fills the row with a card that shows the title beside a small cover, and ignores width. */
  isRow: boolean;
}

function BookTile({ book, width, isRow }: BookTileProps) {
  const { t } = useTranslation('shared-books');
  const { colors, isLargeText } = useTheme();
  const summary = useBookSummary(book);
  const [request] = book.joinRequests;
  const requestText = request && t('request.title', { name: request.name });
  return (
    <PressableScale
      label={createAccessibleName(book.title, summary, requestText)}
      haptic="soft"
      onPress={() => openSharedBook(book.id)}
      style={[styles.tile, isRow ? [styles.row, { backgroundColor: colors.surface }] : { width }]}
    >
      {isRow ? (
        <BookCover cover={book.cover} width={ROW_COVER_WIDTH} />
      ) : (
        <BookCover cover={book.cover} title={book.title} width={width} />
      )}
      <Column gap="xxs" style={isRow && styles.rowDetails}>
        {isRow && <Text variant={isLargeText ? 'heading' : 'title'}>{book.title}</Text>}
        <Text variant="bodySmall" color="textSecondary">
          {summary}
        </Text>
        {requestText !== undefined && (
          <Text variant="label" color="link">
            {requestText}
          </Text>
        )}
      </Column>
      {isRow && !isLargeText && <CaretRightIcon size={18} color={colors.textSecondary} />}
    </PressableScale>
  );
}

export function BookGrid({ books }: { books: SharedBook[] }) {
  const isSingleColumn = useTheme().isLargeText || books.length === 1;
  const contentWidth = Math.min(useWindowDimensions().width - 2 * layout.screenPadding, layout.maxContentWidth);
  const tileWidth = Math.floor((contentWidth - spacing.lg) / 2);
  return (
    <Row wrap gap="lg" align="flex-start">
      {books.map((book) => (
        <BookTile key={book.id} book={book} width={tileWidth} isRow={isSingleColumn} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.md },
  row: {
    ...shapes.card,
    padding: spacing.lg,
    gap: spacing.lg,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  rowDetails: { flex: 1 },
});
