import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { SectionHeader } from '../../ui/headings';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { spacing } from '../../ui/tokens';
import { MissingListView } from '../contacts/list-states';
import { useInviteStatusText } from './use-invite-status-text';
import { useRevokeInvite, type useInvites } from './use-invites';

interface InviteListProps {
  query: ReturnType<typeof useInvites>;
  bookId: string | null;
  onSelect: (inviteId: string) => void;
}

/** The invites to bookId, or with null those for a note. Renders nothing when there are none. */
export function InviteList({ query, bookId, onSelect }: InviteListProps) {
  const { t } = useTranslation('invites');
  const getErrorMessage = useErrorMessage();
  const getStatusText = useInviteStatusText();
  const revocation = useRevokeInvite();
  if (query.data === undefined) return <MissingListView query={query} errorTitle={t('list.loadFailed')} />;

  // A used book invite already shows as a join request or a member.
  const invites = query.data.invites.filter(
    (invite) => invite.bookId === bookId && (bookId === null || invite.status !== 'used'),
  );
  if (invites.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionHeader title={t('list.title')} />
      {revocation.isError && <Notice kind="error" message={getErrorMessage(revocation.error)} />}
      <List>
        {invites.map((invite) => {
          const { id, name, status } = invite;
          const row = { title: name, description: getStatusText(invite), avatarName: name };
          if (status === 'open') return <ListRow key={id} {...row} onPress={() => onSelect(id)} />;
          const removeButton = (
            <IconButton
              variant="plain"
              icon={XIcon}
              label={t('list.remove', { name })}
              onPress={() => revocation.mutate(id)}
              style={styles.removeButton}
            />
          );
          return <ListRow key={id} {...row} trailing={removeButton} />;
        })}
      </List>
    </Column>
  );
}

// The margin aligns the icon with the chevrons of the other rows.
const styles = StyleSheet.create({ removeButton: { marginRight: -spacing.md } });
