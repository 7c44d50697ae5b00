import { randomUUID } from 'node:crypto';
import {
  ALERT_COOLDOWN_MS,
  ALERT_DAILY_MAX_COUNT,
  ALERT_DELAY_MS,
  ALERT_MAX_AGE_MS,
  DAY_MS,
  listAutoAlertContacts,
  type CrisisReport,
  type EmergencyContact,
} from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import type { DataOwner } from '../account/account-repository.ts';
import { ALERT_QUEUE } from './alert-queue.ts';
import {
  findAlertRow,
  insertAlert,
  listCountedAlertRows,
  updateAlerts,
  type AlertRow,
  type AlertState,
} from './alert-repository.ts';
import { getContactList, listContacts } from './contact-repository.ts';

/** transaction must hold the lock of lockUser, so that concurrent requests cannot exceed a limit. */
export interface SchedulingScope extends Pick<ServerContext, 'jobs'> {
  transaction: Executor;
  owner: DataOwner;
  now: Date;
}

type NewAlert = AlertState & Pick<AlertRow, 'id' | 'eventId' | 'isAutomatic' | 'dueAt' | 'expiresAt'>;

const SCHEDULED: AlertState = { status: 'scheduled', reason: null };

function addMilliseconds(time: Date, durationMs: number): Date {
  return new Date(time.getTime() + durationMs);
}

async function isDailyLimitReached({ transaction, owner, now }: SchedulingScope): Promise<boolean> {
  const rows = await listCountedAlertRows(transaction, owner.userId, addMilliseconds(now, -DAY_MS));
  return rows.length >= ALERT_DAILY_MAX_COUNT;
}

async function assertBelowDailyLimit(scope: SchedulingScope): Promise<void> {
  if (await isDailyLimitReached(scope)) {
    throw new AppError('alert_limit_reached', `A user sends at most ${ALERT_DAILY_MAX_COUNT} alerts in 24 hours`);
  }
}

async function createAlert(scope: SchedulingScope, contact: EmergencyContact, alert: NewAlert): Promise<void> {
  const { jobs, transaction, owner } = scope;
  const recipient = { userId: owner.userId, contactId: contact.id };
  await updateAlerts(
    transaction,
    { ...recipient, status: 'awaiting_confirmation' },
    { status: 'cancelled', reason: 'superseded' },
  );

  const scheduleId = randomUUID();
  const encryptedContactName = owner.dataKey.encryptText(alert.id, contact.name);
  const isInserted = await insertAlert(transaction, { ...alert, ...recipient, scheduleId, encryptedContactName });
  if (!isInserted) throw new AppError('forbidden', `Alert id=${alert.id} belongs to another user`);
  if (alert.status === 'scheduled') {
    await jobs.enqueueJob(transaction, ALERT_QUEUE, { alertId: alert.id, scheduleId }, { startAfter: alert.dueAt });
  }
}

async function getAutomaticAlertState(scope: SchedulingScope, expiresAt: Date): Promise<AlertState & { dueAt: Date }> {
  const dueAt = addMilliseconds(scope.now, ALERT_DELAY_MS);
  if (dueAt > expiresAt) return { status: 'awaiting_confirmation', reason: null, dueAt: scope.now };
  if (await isDailyLimitReached(scope)) return { status: 'failed', reason: 'daily_limit', dueAt: scope.now };
  return { ...SCHEDULED, dueAt };
}

export async function scheduleAutomaticAlerts(scope: SchedulingScope, event: CrisisReport): Promise<void> {
  const { transaction, owner, now } = scope;
  const contacts = listAutoAlertContacts(await getContactList(transaction, owner));
  const recentRows = await listCountedAlertRows(transaction, owner.userId, addMilliseconds(now, -ALERT_COOLDOWN_MS));
  const expiresAt = addMilliseconds(new Date(event.createdAt), ALERT_MAX_AGE_MS);

  for (const contact of contacts) {
    if (recentRows.some((row) => row.isAutomatic && row.contactId === contact.id && row.status !== 'failed')) continue;
    const state = await getAutomaticAlertState(scope, expiresAt);
    await createAlert(scope, contact, { ...state, id: randomUUID(), eventId: event.id, isAutomatic: true, expiresAt });
  }
}

function getManualAlertFields(now: Date): Omit<NewAlert, 'id' | 'eventId'> {
  return { ...SCHEDULED, isAutomatic: false, dueAt: now, expiresAt: addMilliseconds(now, ALERT_MAX_AGE_MS) };
}

/** The pause and the cooldown do not apply to an alert that the user requests. */
export async function scheduleManualAlert(
  scope: SchedulingScope,
  { id, contactId, eventId }: Pick<AlertRow, 'id' | 'contactId' | 'eventId'>,
): Promise<void> {
  const { transaction, owner, now } = scope;
  const isRetry = (await findAlertRow(transaction, id)) !== undefined;
  if (isRetry) return;
  const contact = (await listContacts(transaction, owner)).find((candidate) => candidate.id === contactId);
  if (!contact) throw new AppError('not_found', `No contact has contactId=${contactId}`);
  await assertBelowDailyLimit(scope);
  await createAlert(scope, contact, { ...getManualAlertFields(now), id, eventId });
}

/** Ends the countdown of an alert, or confirms one that was too old to send. Any other alert is left unchanged. */
export async function sendAlertNow(scope: SchedulingScope, alertId: string): Promise<void> {
  const { jobs, transaction, owner, now } = scope;
  const row = await findAlertRow(transaction, alertId);
  if (row?.userId !== owner.userId) throw new AppError('not_found', `No alert has alertId=${alertId}`);

  const isCountingDown = row.status === 'scheduled' && row.dueAt > now;
  const isConfirmation = row.status === 'awaiting_confirmation';
  if (!isCountingDown && !isConfirmation) return;
  if (isConfirmation) await assertBelowDailyLimit(scope);

  const scheduleId = randomUUID();
  const changes = isConfirmation ? getManualAlertFields(now) : { dueAt: now };
  await updateAlerts(transaction, { userId: owner.userId, id: alertId }, { ...changes, scheduleId });
  await jobs.enqueueJob(transaction, ALERT_QUEUE, { alertId, scheduleId });
}
