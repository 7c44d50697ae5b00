import type { ContactList } from '@wellness/domain';
import { useCurrentTime } from '../../data/use-current-time';
import { useAccountValue } from '../../data/values/use-stored-value';
import { CRISIS_OUTBOX } from '../crisis/crisis-outbox';
import { getAlertPanelState } from './alert-panel-state';
import { useAlerts } from './use-alerts';
import { useContacts } from './use-contacts';

const EMPTY_CONTACT_LIST: ContactList = { contacts: [], areAlertsPaused: false };

export function useAlertPanelState() {
  const { data: contactList = EMPTY_CONTACT_LIST } = useContacts();
  const { currentAlerts, serverTime } = useAlerts();
  const [{ reports: queuedReports, cancellationCount }] = useAccountValue(CRISIS_OUTBOX);
  const phoneTime = useCurrentTime();
  return {
    ...getAlertPanelState({ contactList, currentAlerts, queuedReports, phoneTime, serverTime }),
    contacts: contactList.contacts,
    isCancelling: cancellationCount > 0,
    serverTime,
  };
}
