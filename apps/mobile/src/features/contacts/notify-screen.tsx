import { router } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../data/api/query-client';
import { useAccount } from '../../data/services-context';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { PersonalHelpGate } from '../crisis/personal-help-gate';
import { HotlineCard } from '../hotlines/hotline-card';
import { AlertPreview } from './alert-preview';
import { MissingListView, NoContactsView } from './list-states';
import { NotifyContactCard } from './notify-contact-card';
import { NotifySkeleton } from './notify-skeleton';
import { useAlerts } from './use-alerts';
import { useContacts } from './use-contacts';

function ContactChoice() {
  const { t } = useTranslation('contacts');
  const isActive = useAccount().state === 'active';
  const canUseServer = useIsOnline() && isActive;
  const query = useContacts();
  const { currentAlerts, serverTime } = useAlerts();
  const contacts = query.data?.contacts ?? [];

  if (contacts.length === 0) {
    return (
      <Screen backgroundColor="crisisBackground">
        <PageHeading title={t('notify.title')} />
        <HotlineCard color="surfaceRaised" title={t('notify.hotlineTitle')} link={null} />
        {isActive && !query.data ? (
          <MissingListView query={query} errorTitle={t('loadFailed')} skeleton={<NotifySkeleton />} />
        ) : (
          <NoContactsView />
        )}
        {canUseServer && query.data && (
          <Button variant="secondary" icon={PlusIcon} label={t('add')} onPress={() => router.push('/contacts')} />
        )}
      </Screen>
    );
  }

  return (
    <Screen backgroundColor="crisisBackground">
      <PageHeading title={t('notify.title')} message={t('notify.message')} />
      <Column gap="md">
        {!canUseServer && <Notice color="surfaceRaised" icon={CloudSlashIcon} message={t('notify.phoneOnly')} />}
        {contacts.map((contact) => (
          <NotifyContactCard
            key={contact.id}
            contact={contact}
            currentAlert={currentAlerts.find((alert) => alert.contactId === contact.id)}
            serverTime={serverTime}
            canUseServer={canUseServer}
          />
        ))}
      </Column>
      <AlertPreview recipients={contacts} color="surfaceRaised" />
      {canUseServer && <Button variant="link" label={t('notify.manage')} onPress={() => router.push('/contacts')} />}
    </Screen>
  );
}

export function NotifyScreen() {
  return (
    <PersonalHelpGate>
      <ContactChoice />
    </PersonalHelpGate>
  );
}
