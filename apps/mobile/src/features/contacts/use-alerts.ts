import { useMutation, useQuery } from '@tanstack/react-query';
import { SECOND_MS, type AlertList } from '@wellness/domain';
import type { ApiClient } from '../../data/api/api-client';
import { useAccount, useAccountServices, useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { useAccountValue } from '../../data/values/use-stored-value';
import { enqueueAlertCancellation } from '../crisis/crisis-outbox';
import { listCurrentAlerts, STORED_ALERTS, storeAlertList } from './stored-alerts';

const SCHEDULED_POLLING_INTERVAL_MS = 2 * SECOND_MS;
const DELIVERY_POLLING_INTERVAL_MS = 15 * SECOND_MS;

function useStoreAlertList(): (alertList: AlertList) => AlertList {
  const { clock } = useServices();
  const { accountValues } = useAccountServices();
  return (alertList) => {
    storeAlertList(accountValues, alertList, clock.getCurrentTime());
    return alertList;
  };
}

/** Polls for as long as the status of a current alert can change. alerts is undefined before the first response. */
export function useAlerts() {
  const { apiClient } = useAccountServices();
  const storeAlerts = useStoreAlertList();
  const [storedAlerts] = useAccountValue(STORED_ALERTS);
  const hasScheduledAlert = storedAlerts?.alerts.some((alert) => alert.status === 'scheduled');
  const phoneTime = useCurrentTime(hasScheduledAlert ? SECOND_MS : undefined);
  const serverTime = new Date(phoneTime.getTime() + (storedAlerts?.clockOffsetMs ?? 0));
  const currentAlerts = listCurrentAlerts(storedAlerts?.alerts ?? [], serverTime);
  const statuses = currentAlerts.map((alert) => alert.status);

  const query = useQuery({
    queryKey: ['alerts'],
    queryFn: () => apiClient.request('GET /v1/alerts').then(storeAlerts),
    enabled: useAccount().state === 'active',
    refetchInterval: statuses.includes('scheduled')
      ? SCHEDULED_POLLING_INTERVAL_MS
      : statuses.includes('sent') && DELIVERY_POLLING_INTERVAL_MS,
  });
  return { alerts: storedAlerts?.alerts, currentAlerts, serverTime, query };
}

function useAlertListMutation<Input>(sendRequest: (apiClient: ApiClient, input: Input) => Promise<AlertList>) {
  const { apiClient } = useAccountServices();
  const storeAlerts = useStoreAlertList();
  return useMutation({ mutationFn: (input: Input) => sendRequest(apiClient, input).then(storeAlerts) });
}

export function useSendManualAlert() {
  return useAlertListMutation((apiClient, body: { id: string; contactId: string }) =>
    apiClient.request('POST /v1/alerts', { body }),
  );
}

export function useSendAlertsNow() {
  return useAlertListMutation((apiClient, alertIds: string[]) =>
    apiClient.request('POST /v1/alerts/send-now', { body: { alertIds } }),
  );
}

/** The request is queued, so that it survives a lost connection and a restart. */
export function useCancelAlerts() {
  const { accountValues, apiClient, syncEngine } = useAccountServices();
  return useMutation({
    async mutationFn() {
      enqueueAlertCancellation(accountValues);
      await syncEngine.syncNow();
    },
    // With a full disk there is one direct attempt.
    onError: () => apiClient.request('POST /v1/alerts/cancel').catch(() => undefined),
  });
}
