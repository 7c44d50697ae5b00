import {
  CRISIS_CATEGORIES,
  getCrisisWindowEnd,
  mergeCrisisReport,
  type CrisisMatch,
  type CrisisReport,
} from '@wellness/domain';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { lockUser, type DataOwner } from '../account/account-repository.ts';
import { cancelUnrequestedAlerts } from '../contacts/alert-repository.ts';
import { scheduleAutomaticAlerts } from '../contacts/alert-scheduling.ts';
import { insertAlertPause } from '../contacts/contact-repository.ts';
import { listCrisisEvents, upsertCrisisEvent } from './crisis-repository.ts';
import { insertReferral } from './referral-repository.ts';

interface CrisisWindow extends Pick<CrisisMatch, 'severity' | 'categories'> {
  endsAt: Date;
}

/** Stores report, or merges it into the event with its id. The event and its alert jobs commit with transaction. */
export async function recordCrisisEvent(
  { clock, jobs }: Pick<ServerContext, 'clock' | 'jobs'>,
  transaction: Executor,
  owner: DataOwner,
  report: CrisisReport,
): Promise<void> {
  await lockUser(transaction, owner.userId);
  const [storedEvent] = await listCrisisEvents(transaction, owner, { id: report.id });
  const { event, alertAction } = mergeCrisisReport(storedEvent, report);
  await upsertCrisisEvent(transaction, owner, event);
  if (storedEvent === undefined) await insertReferral(transaction, owner.userId, event);

  if (alertAction === 'pause') {
    await insertAlertPause(transaction, owner.userId);
    await cancelUnrequestedAlerts(transaction, owner.userId, 'alerts_paused');
  } else if (alertAction === 'schedule') {
    await scheduleAutomaticAlerts({ jobs, transaction, owner, now: clock.getCurrentTime() }, event);
  }
}

/** Combines the high events of the last 24 hours and the low events of the last hour. Null when there are none. */
export async function findCrisisWindow(
  { clock }: Pick<ServerContext, 'clock'>,
  executor: Executor,
  owner: DataOwner,
): Promise<CrisisWindow | null> {
  const events = await listCrisisEvents(executor, owner, { windowOpenAt: clock.getCurrentTime() });
  if (events.length === 0) return null;
  return {
    endsAt: new Date(Math.max(...events.map((event) => getCrisisWindowEnd(event).getTime()))),
    severity: events.some((event) => event.severity === 'high') ? 'high' : 'low',
    categories: CRISIS_CATEGORIES.filter((category) => events.some((event) => event.categories.includes(category))),
  };
}
