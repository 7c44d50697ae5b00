import type { QueryClient } from '@tanstack/react-query';
import { CRISIS_EVENT_BATCH_MAX_COUNT, shouldPauseAlerts } from '@wellness/domain';
import { hasErrorCode } from '../../data/api/api-error';
import type { SyncStepDependencies } from '../../data/session/sync-step-dependencies';
import type { SyncStep } from '../../data/sync/sync-step';
import { markAlertsPaused } from '../contacts/contacts-cache';
import { storeAlertList } from '../contacts/stored-alerts';
import { CRISIS_OUTBOX, updateCrisisOutbox } from './crisis-outbox';

interface Dependencies extends Pick<SyncStepDependencies, 'accountValues' | 'apiClient' | 'clock'> {
  queryClient: QueryClient;
}

export function createCrisisEventSyncStep({ accountValues, apiClient, clock, queryClient }: Dependencies): SyncStep {
  async function sendCancellation(): Promise<void> {
    const sentCount = accountValues.getValue(CRISIS_OUTBOX).cancellationCount;
    const alertList = await apiClient.request('POST /v1/alerts/cancel');
    storeAlertList(accountValues, alertList, clock.getCurrentTime());
    updateCrisisOutbox(accountValues, ({ cancellationCount }) => ({
      cancellationCount: cancellationCount - sentCount,
    }));
  }

  async function sendReports(): Promise<void> {
    const batch = accountValues.getValue(CRISIS_OUTBOX).reports.slice(0, CRISIS_EVENT_BATCH_MAX_COUNT);
    const sentAt = clock.getCurrentTime().toISOString();
    const alertList = await apiClient.request('POST /v1/crisis-events', { body: { reports: batch, sentAt } });
    storeAlertList(accountValues, alertList, clock.getCurrentTime());
    if (batch.some(shouldPauseAlerts)) markAlertsPaused(queryClient);
    updateCrisisOutbox(accountValues, ({ reports }) => ({ reports: reports.slice(batch.length) }));
  }

  async function drainOutbox(): Promise<void> {
    const { reports, cancellationCount } = accountValues.getValue(CRISIS_OUTBOX);
    if (cancellationCount === 0 && reports.length === 0) return;
    // A cancellation goes first, so that it cannot stop the alert of a report that was queued after it.
    await (cancellationCount > 0 ? sendCancellation() : sendReports());
    await drainOutbox();
  }

  return {
    countPending: () => accountValues.getValue(CRISIS_OUTBOX).reports.length,
    async run() {
      try {
        await drainOutbox();
      } catch (error) {
        // Retrying is useless until the account state changes, and that change starts a sync.
        if (!hasErrorCode(error, 'consent_required', 'account_deleted')) throw error;
      }
    },
  };
}
