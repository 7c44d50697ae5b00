import { getCrisisWindowEnd, type CrisisReport } from '@wellness/domain';
import { defineValue, type ValueStore } from '../../data/values/value-store';

interface CrisisOutbox {
  /** Oldest first. Reports are only appended, so the sent ones are always a prefix. */
  reports: CrisisReport[];
  /** Presses of "Don't send" that the server has not confirmed. */
  cancellationCount: number;
}

export const CRISIS_OUTBOX = defineValue<CrisisOutbox>('crisis/outbox', { reports: [], cancellationCount: 0 });

/** The latest end of a crisis window that started on this phone, in epoch milliseconds. */
export const CRISIS_WINDOW_END_MS = defineValue('crisis/windowEndMs', 0);

export function updateCrisisOutbox(
  accountValues: ValueStore,
  getChanges: (outbox: CrisisOutbox) => Partial<CrisisOutbox>,
): void {
  const outbox = accountValues.getValue(CRISIS_OUTBOX);
  accountValues.setValue(CRISIS_OUTBOX, { ...outbox, ...getChanges(outbox) });
}

export function enqueueCrisisReport(accountValues: ValueStore, report: CrisisReport): void {
  updateCrisisOutbox(accountValues, ({ reports }) => ({ reports: [...reports, report] }));
  const windowEndMs = Math.max(accountValues.getValue(CRISIS_WINDOW_END_MS), getCrisisWindowEnd(report).getTime());
  accountValues.setValue(CRISIS_WINDOW_END_MS, windowEndMs);
}

/** A queued report may have reached the server already, so the server is also asked to cancel. */
export function enqueueAlertCancellation(accountValues: ValueStore): void {
  updateCrisisOutbox(accountValues, ({ reports, cancellationCount }) => ({
    reports: reports.map((report) => ({ ...report, canAlert: false })),
    cancellationCount: cancellationCount + 1,
  }));
}
