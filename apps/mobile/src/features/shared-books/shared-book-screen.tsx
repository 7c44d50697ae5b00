import type { SharedBook } from '@wellness/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { PencilSimpleLineIcon } from 'phosphor-react-native/src/icons/PencilSimpleLine';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccountServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { Column, Grid } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MissingListView } from '../contacts/list-states';
import { DraftRecoveryCard } from '../journal-editor/draft-recovery-card';
import { openNewEntry } from '../journal/journal-navigation';
import { ClosedBook } from '../journal/shelf/closed-book';
import { useClearNotifications } from '../notifications/use-notifications';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { BookCover } from './book-cover';
import { BookMembers } from './book-members';
import { BookSettings } from './book-settings';
import { BookSkeleton } from './book-skeletons';
import { APPEARANCE_BY_COVER } from './cover-appearance';
import { JoinRequestCard } from './join-request-card';
import { MovedWritingNotice } from './moved-writing-notice';
import { useAddOnAction } from './use-add-on-action';
import { useBookSummary } from './use-book-summary';
import { useBookOverview } from './use-books';
import { useSharedBooksPath } from './use-shared-books-path';

function BookDetailScreen({ book }: { book: SharedBook }) {
  const { t } = useTranslation('shared-books');
  const isOwner = useAccountServices().userId === book.ownerId;
  const { isLargeText } = useTheme();
  const summary = useBookSummary(book);
  const addOnAction = useAddOnAction();
  const refreshProps = usePullToRefresh();
  useClearNotifications('join_approval', book.id);
  useClearNotifications('shared_entry', book.id);
  const isWindowShort = useIsWindowShort();
  const coverWidth = isWindowShort ? 124 : 164;
  const buttonCount = book.isWritable ? 2 : 1;
  const openReader = () => router.push({ pathname: '/book', params: { bookId: book.id } });
  // In a short window these precede the cover, which would push their buttons out of view.
  const requestCards = book.joinRequests.map((request) => (
    <JoinRequestCard key={request.id} bookId={book.id} request={request} />
  ));

  return (
    <Screen
      // The title on the cover does not scale.
      title={isLargeText ? book.title : t(`book.types.${book.type}`)}
      {...refreshProps}
      footer={
        <Grid columnCount={buttonCount} largeTextColumnCount={buttonCount}>
          <Button
            variant={book.isWritable ? 'secondary' : 'primary'}
            icon={BookOpenIcon}
            label={t('book.read')}
            onPress={openReader}
          />
          {book.isWritable && (
            <Button
              icon={PencilSimpleLineIcon}
              label={t('book.write')}
              onPress={() => openNewEntry(book.id)}
              style={styles.writeButton}
            />
          )}
        </Grid>
      }
    >
      {isWindowShort && requestCards}
      <Column align="center" gap="md">
        <ClosedBook
          label={t('book.open', { title: book.title })}
          coverColor={APPEARANCE_BY_COVER[book.cover].color}
          onOpen={openReader}
        >
          <BookCover cover={book.cover} title={book.title} width={coverWidth} />
        </ClosedBook>
        <Text variant="bodySmall" color="textSecondary">
          {summary}
        </Text>
      </Column>
      {!book.isWritable && (
        <Notice
          title={t('lapsed.title')}
          message={t(isOwner ? 'lapsed.owner' : 'lapsed.member')}
          action={isOwner ? addOnAction : undefined}
        />
      )}
      <MovedWritingNotice />
      <DraftRecoveryCard bookId={book.id} />
      {!isWindowShort && requestCards}
      <BookMembers book={book} />
      <BookSettings book={book} />
    </Screen>
  );
}

export function SharedBookScreen() {
  const { t } = useTranslation('shared-books');
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  const query = useBookOverview();
  const sharedBooksPath = useSharedBooksPath();
  const book = query.data?.books.find(({ id }) => id === bookId);
  if (book) return <BookDetailScreen book={book} />;
  return (
    <Screen title={t('book.title')}>
      {query.isSuccess && !query.isFetching ? (
        <StateView
          kind="empty"
          title={t('book.missingTitle')}
          message={t('book.missingMessage')}
          action={{ label: t('book.seeBooks'), onPress: () => router.dismissTo(sharedBooksPath) }}
        />
      ) : (
        <MissingListView isFullScreen query={query} errorTitle={t('book.loadFailed')} skeleton={<BookSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Matches the height of the bordered button beside it.
  writeButton: { flexGrow: 1 },
});
