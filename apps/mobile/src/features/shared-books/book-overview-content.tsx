import type { UseQueryResult } from '@tanstack/react-query';
import type { BookOverview } from '@wellness/domain';
import { router } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../data/services-context';
import { PageHeading } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { spacing } from '../../ui/tokens';
import { MissingListView } from '../contacts/list-states';
import { DraftRecoveryCard } from '../journal-editor/draft-recovery-card';
import { useBook } from '../journal/use-journal-records';
import { BookCover } from './book-cover';
import { BookGrid } from './book-grid';
import { BookGridSkeleton } from './book-skeletons';
import { MovedWritingNotice } from './moved-writing-notice';
import { BlockedPeopleList, RequestedBookList } from './overview-lists';
import { RecentPages } from './recent-pages';

function NoBooksView() {
  const { t } = useTranslation('shared-books');
  return (
    <Column gap="xxxl" justify="center" style={styles.empty}>
      <Row justify="center">
        <View style={styles.leftCover}>
          <BookCover cover="stones" title={t('form.types.family')} width={124} />
        </View>
        <View style={styles.rightCover}>
          <BookCover cover="chatter" title={t('form.types.friends')} width={124} />
        </View>
      </Row>
      <PageHeading align="center" variant="title" title={t('empty.title')} message={t('empty.message')} />
    </Column>
  );
}

/** A parent or supporter has no Journal tab, and reaches their drafts and moved writing here. */
function OwnWriting() {
  const { t } = useTranslation('shared-books');
  const pageCount = useBook(null).data?.pages.length ?? 0;
  return (
    <>
      <DraftRecoveryCard />
      {pageCount > 0 && (
        <ListRow
          icon={NotebookIcon}
          title={t('ownPages.title')}
          description={t('ownPages.description')}
          onPress={() => router.push('/book')}
        />
      )}
    </>
  );
}

export function BookOverviewContent({ query }: { query: UseQueryResult<BookOverview> }) {
  const { t } = useTranslation('shared-books');
  const { role } = useAccount();
  if (query.data === undefined) {
    return <MissingListView isFullScreen query={query} errorTitle={t('loadFailed')} skeleton={<BookGridSkeleton />} />;
  }
  const { books, requestedBooks, blockedPeople } = query.data;
  return (
    <>
      {query.isRefetchError && <Notice icon={CloudSlashIcon} message={t('outdated')} />}
      <MovedWritingNotice />
      {books.length > 0 && <BookGrid books={books} />}
      <RequestedBookList requestedBooks={requestedBooks} />
      {books.length === 0 && <NoBooksView />}
      <RecentPages books={books} />
      {role === 'youth' ? <IconLine icon={LockSimpleIcon}>{t('privacy')}</IconLine> : <OwnWriting />}
      <BlockedPeopleList blockedPeople={blockedPeople} />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingTop: spacing.lg },
  leftCover: { transform: [{ rotate: '-7deg' }] },
  rightCover: { marginLeft: -spacing.xl, marginTop: spacing.xl, transform: [{ rotate: '6deg' }] },
});
