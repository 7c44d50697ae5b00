import { router } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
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
import { AlertMessageBubbles } from './alert-message-bubble';
import { MissingListView, NoContactsView } from './list-states';
import { NotifyContactCard } from './notify-contact-card';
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
        {isActive && !query.data ? <MissingListView query={query} errorTitle={t('loadFailed')} /> : <NoContactsView />}
        {canUseServer && <Button label={t('add')} onPress={() => router.push('/contacts')} />}
        <HotlineCard title={t('notify.hotlineTitle')} />
      </Screen>
    );
  }

  return (
    <Screen backgroundColor="crisisBackground">
      <PageHeading title={t('notify.title')} message={t('notify.message')} />
      <Column>
        <AlertMessageBubbles recipients={contacts} />
      </Column>
      <Column gap="md">
        {!canUseServer && <Notice icon={CloudSlashIcon} message={t('notify.phoneOnly')} />}
        {contacts.map((contact) => (
          <NotifyContactCard
            key={contact.id}
            contact={contact}
            currentAlert={currentAlerts.find((alert) => alert.contactId === contact.id)}
            serverTime={serverTime}
            canUseServer={canUseServer}
          />
        ))}
        {canUseServer && <Button variant="link" label={t('notify.manage')} onPress={() => router.push('/contacts')} />}
      </Column>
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
