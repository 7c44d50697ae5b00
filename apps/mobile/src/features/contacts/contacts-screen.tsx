import { CONTACT_MAX_COUNT, type ContactList } from '@wellness/domain';
import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../data/api/query-client';
import { useAccount, useServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Screen } from '../../ui/screen';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { ContactOfferCard } from '../parents/contact-offer-card';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { AlertPreview } from './alert-preview';
import { AlertsPausedCard } from './alerts-paused-card';
import { ContactCard } from './contact-card';
import { ContactFormSheet } from './contact-form-sheet';
import { MissingListView, NoContactsView } from './list-states';
import { useContacts } from './use-contacts';

function ContactListView({ contacts, areAlertsPaused, onEdit }: ContactList & { onEdit: (contactId: string) => void }) {
  const { t } = useTranslation('contacts');
  const account = useAccount();
  const isOnline = useIsOnline();
  const hasContacts = contacts.length > 0;
  return (
    <>
      {!isOnline && <Notice icon={CloudSlashIcon} message={t('offline')} />}
      {areAlertsPaused && hasContacts && <AlertsPausedCard />}
      <ContactOfferCard contacts={contacts} />
      <Column>
        {!hasContacts && <NoContactsView />}
        {contacts.map((contact) => (
          <ContactCard key={contact.id} contact={contact} onEdit={() => onEdit(contact.id)} />
        ))}
      </Column>
      <AlertPreview recipients={hasContacts ? contacts : [account]} />
      <ListRow
        icon={ClockCounterClockwiseIcon}
        tint="relaxation"
        title={t('history.title')}
        description={t('history.description')}
        onPress={() => router.push('/alert-history')}
      />
    </>
  );
}

function ContactListSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={120} />
      <Skeleton height={120} />
    </SkeletonGroup>
  );
}

export function ContactsScreen() {
  const { t } = useTranslation('contacts');
  const { random } = useServices();
  const query = useContacts();
  const refreshProps = usePullToRefresh();
  const isWindowShort = useIsWindowShort();
  // A dismissed form stays mounted, so reopening it shows what was typed.
  const [form, setForm] = useState(() => ({ contactId: random.generateId(), isVisible: false }));
  const editedContact = query.data?.contacts.find(({ id }) => id === form.contactId);
  const canAdd = query.data !== undefined && query.data.contacts.length < CONTACT_MAX_COUNT;

  function openForm(contactId: string): void {
    setForm({ contactId, isVisible: true });
  }

  if (query.isError && query.data === undefined) {
    return (
      <Screen title={t('title')}>
        <MissingListView isFullScreen query={query} errorTitle={t('loadFailed')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      hasPageHeading
      {...refreshProps}
      footer={
        canAdd && (
          <Button
            icon={PlusIcon}
            label={t('add')}
            onPress={() => openForm(editedContact ? random.generateId() : form.contactId)}
          />
        )
      }
    >
      <PageHeading variant={isWindowShort ? 'title' : 'display'} title={t('heading')} message={t('intro')} />
      {query.data ? <ContactListView {...query.data} onEdit={openForm} /> : <ContactListSkeleton />}
      <ContactFormSheet
        key={form.contactId}
        {...form}
        contact={editedContact}
        onClose={() => setForm({ ...form, isVisible: false })}
        onComplete={() => setForm({ contactId: random.generateId(), isVisible: false })}
      />
    </Screen>
  );
}
