import { BOOK_MAX_MEMBER_COUNT, type SharedBook } from '@wellness/domain';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices, useServices } from '../../data/services-context';
import { IconDiamond } from '../../ui/diamond';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { InviteList } from '../invites/invite-list';
import { InviteSheet } from '../invites/invite-sheet';
import { useInvites } from '../invites/use-invites';
import { MemberSheet } from './member-sheet';
import { useStoredOverview } from './use-books';

export function BookMembers({ book }: { book: SharedBook }) {
  const { t } = useTranslation('shared-books');
  const { random } = useServices();
  const { userId } = useAccountServices();
  const blockedPeople = useStoredOverview()?.blockedPeople ?? [];
  const invitesQuery = useInvites();
  const [memberId, setMemberId] = useState<string | null>(null);
  const [inviteId, setInviteId] = useState<string | null>(null);
  const isOwner = book.ownerId === userId;
  const canInvite = isOwner && book.isWritable && book.members.length < BOOK_MAX_MEMBER_COUNT;

  function getDescription(id: string): string | undefined {
    if (blockedPeople.some((person) => person.id === id)) return t('book.blocked');
    return id === book.ownerId ? t('book.owner') : undefined;
  }

  return (
    <>
      <Column gap="xs">
        <SectionHeader
          title={t('book.members')}
          detail={t('book.memberCount', { count: book.members.length, max: BOOK_MAX_MEMBER_COUNT })}
        />
        <List>
          {book.members.map(({ id, name }) => (
            <ListRow
              key={id}
              avatarName={name}
              title={id === userId ? t('book.self', { name }) : name}
              description={getDescription(id)}
              onPress={id === userId ? undefined : () => setMemberId(id)}
            />
          ))}
          {canInvite && (
            <ListRow
              leading={<IconDiamond icon={UserPlusIcon} size={44} />}
              title={t('book.invite')}
              onPress={() => setInviteId(random.generateId())}
            />
          )}
        </List>
      </Column>
      {isOwner && <InviteList query={invitesQuery} bookId={book.id} onSelect={setInviteId} />}
      {memberId !== null && <MemberSheet bookId={book.id} userId={memberId} onClose={() => setMemberId(null)} />}
      {inviteId !== null && <InviteSheet id={inviteId} bookId={book.id} onClose={() => setInviteId(null)} />}
    </>
  );
}
