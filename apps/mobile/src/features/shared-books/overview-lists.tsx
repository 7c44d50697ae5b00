import type { BookOverview } from '@wellness/domain';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccountServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { SectionHeader } from '../../ui/headings';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { spacing } from '../../ui/tokens';
import { useDiscardJoinRequest, useSetBlock } from './use-books';

export function RequestedBookList({ requestedBooks }: Pick<BookOverview, 'requestedBooks'>) {
  const { t } = useTranslation('shared-books');
  const { userId } = useAccountServices();
  const getErrorMessage = useErrorMessage();
  const { mutate: withdrawRequest, error } = useDiscardJoinRequest();
  if (requestedBooks.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionHeader title={t('requested.title')} />
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      <List>
        {requestedBooks.map(({ id, title, ownerName }) => (
          <ListRow
            key={id}
            icon={HourglassMediumIcon}
            title={title}
            description={t('requested.description', { name: ownerName })}
            trailing={
              <IconButton
                variant="plain"
                icon={XIcon}
                label={t('requested.withdraw', { title })}
                onPress={() => withdrawRequest({ bookId: id, userId })}
                style={styles.withdrawButton}
              />
            }
          />
        ))}
      </List>
    </Column>
  );
}

export function BlockedPeopleList({ blockedPeople }: Pick<BookOverview, 'blockedPeople'>) {
  const { t } = useTranslation('shared-books');
  const getErrorMessage = useErrorMessage();
  const { mutate: setBlock, error } = useSetBlock();
  if (blockedPeople.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionHeader title={t('blocked.title')} />
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      <List>
        {blockedPeople.map(({ id, name }) => (
          <ListRow
            key={id}
            avatarName={name}
            title={name}
            trailing={
              <Button
                variant="link"
                size="small"
                label={t('blocked.unblock')}
                aria-label={t('blocked.unblockPerson', { name })}
                onPress={() => setBlock({ userId: id, isBlocked: false })}
              />
            }
          />
        ))}
      </List>
    </Column>
  );
}

// The margin aligns the icon, not its touch target, with the content edge.
const styles = StyleSheet.create({ withdrawButton: { marginRight: -spacing.md } });
