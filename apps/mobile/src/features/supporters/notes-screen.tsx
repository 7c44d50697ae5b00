import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { IconLine } from '../../ui/icon-line';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { MissingListView } from '../contacts/list-states';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { InviteList } from '../invites/invite-list';
import { InviteSheet } from '../invites/invite-sheet';
import { useInvites } from '../invites/use-invites';
import { useClearNotifications } from '../notifications/use-notifications';
import { useWaitingNotes } from './use-supporter-notes';
import { WaitingNotes } from './waiting-notes';

export function NotesScreen() {
  const { t } = useTranslation('supporters');
  const { random } = useServices();
  const query = useWaitingNotes();
  const invitesQuery = useInvites();
  const refreshProps = usePullToRefresh();
  const [inviteId, setInviteId] = useState<string | null>(null);
  useClearNotifications('supporter_note');

  return (
    <Screen
      title={t('title')}
      {...refreshProps}
      footer={
        query.data && <Button icon={PlusIcon} label={t('invite')} onPress={() => setInviteId(random.generateId())} />
      }
    >
      {query.data ? (
        <>
          {query.data.length === 0 ? (
            <StateView
              isCompact={invitesQuery.data?.invites.some(({ bookId }) => bookId === null)}
              kind="empty"
              artwork={artworks.mail}
              title={t('introduction.title')}
              message={t('introduction.message')}
            />
          ) : (
            <Text color="textSecondary">{t('introduction.message')}</Text>
          )}
          <WaitingNotes notes={query.data} />
          <InviteList query={invitesQuery} bookId={null} onSelect={setInviteId} />
          <IconLine icon={LockSimpleIcon}>{t('introduction.privacy')}</IconLine>
        </>
      ) : (
        <MissingListView isFullScreen query={query} errorTitle={t('loadFailed')} />
      )}
      {inviteId !== null && <InviteSheet id={inviteId} bookId={null} onClose={() => setInviteId(null)} />}
    </Screen>
  );
}
