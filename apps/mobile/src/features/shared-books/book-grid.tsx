import type { SharedBook } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { createAccessibleName } from '../../ui/accessible-name';
import { Column, Row } from '../../ui/layout';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { BookCover } from './book-cover';
import { openSharedBook } from './book-navigation';
import { useBookSummary } from './use-book-summary';

const LARGE_TEXT_COVER_WIDTH = 84;

function BookTile({ book, width }: { book: SharedBook; width: number }) {
  const { t } = useTranslation('shared-books');
  const { isLargeText } = useTheme();
  const summary = useBookSummary(book);
  const [request] = book.joinRequests;
  const requestText = request && t('request.title', { name: request.name });
  return (
    <PressableScale
      label={createAccessibleName(book.title, summary, requestText)}
      haptic="soft"
      onPress={() => openSharedBook(book.id)}
      style={[styles.tile, isLargeText ? styles.largeTextTile : { width }]}
    >
      {isLargeText ? (
        <BookCover cover={book.cover} width={LARGE_TEXT_COVER_WIDTH} />
      ) : (
        <BookCover cover={book.cover} title={book.title} width={width} />
      )}
      <Column gap="xxs" style={styles.details}>
        {isLargeText && <Text variant="heading">{book.title}</Text>}
        <Text variant="bodySmall" color="textSecondary">
          {summary}
        </Text>
        {requestText !== undefined && (
          <Text variant="label" color="link">
            {requestText}
          </Text>
        )}
      </Column>
    </PressableScale>
  );
}

export function BookGrid({ books }: { books: SharedBook[] }) {
  const contentWidth = Math.min(useWindowDimensions().width - 2 * layout.screenPadding, layout.maxContentWidth);
  const tileWidth = Math.floor((contentWidth - spacing.lg) / 2);
  return (
    <Row wrap gap="lg" align="flex-start">
      {books.map((book) => (
        <BookTile key={book.id} book={book} width={tileWidth} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.md },
  largeTextTile: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  details: { flexShrink: 1 },
});
