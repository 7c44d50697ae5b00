import type { Account, ContactList } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';
import type { SmsDeliveryStatus, SmsMessage } from '../../ports/sms-sender.ts';
import type { ServerContext } from '../../server-context.ts';
import { loadAccount, lockUser } from '../account/account-repository.ts';
import { markCrisisEventNotified } from '../crisis/crisis-repository.ts';
import type { AlertJob } from './alert-queue.ts';
import { findAlertRow, updateAlerts, type AlertRow, type AlertState } from './alert-repository.ts';
import { getContactList } from './contact-repository.ts';

const SETTINGS_CHANGED: AlertState = { status: 'cancelled', reason: 'settings_changed' };

const STATE_BY_DELIVERY_STATUS: Record<SmsDeliveryStatus, AlertState> = {
  accepted: { status: 'sent', reason: null },
  undelivered: { status: 'failed', reason: 'undelivered' },
  delivered: { status: 'delivered', reason: null },
};

export function getStatusCallbackUrl({ publicUrl }: ServerContext, alertId: string): string {
  return `${publicUrl}/v1/sms-status/${alertId}`;
}

/**
 * Reports arrive in any order, so a final status is never replaced by an earlier one. A report does replace a
 * cancellation that raced with the request, because the message has left by then.
 */
export async function recordDeliveryStatus(
  { database, clock }: ServerContext,
  alertId: string,
  deliveryStatus: SmsDeliveryStatus,
): Promise<void> {
  const userId = (await findAlertRow(database, alertId))?.userId;
  if (userId === undefined) return;

  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const alert = await findAlertRow(transaction, alertId);
    if (!alert || alert.status === 'delivered') return;
    if (alert.reason === 'undelivered' && deliveryStatus === 'accepted') return;

    const changes = { ...STATE_BY_DELIVERY_STATUS[deliveryStatus], sentAt: alert.sentAt ?? clock.getCurrentTime() };
    await updateAlerts(transaction, { userId, id: alertId }, changes);
    if (alert.eventId !== null) await markCrisisEventNotified(transaction, userId, alert.eventId);
  });
}

/** Returns the message to send, or the state that ends the alert without one. */
function recheckAlert(
  context: ServerContext,
  alert: AlertRow,
  account: Account,
  { contacts, areAlertsPaused }: ContactList,
): SmsMessage | AlertState {
  const contact = contacts.find(({ id }) => id === alert.contactId);
  if (account.state !== 'active' || !contact) return SETTINGS_CHANGED;
  if (alert.isAutomatic && areAlertsPaused) return { status: 'cancelled', reason: 'alerts_paused' };
  if (alert.isAutomatic && !contact.autoNotify) return SETTINGS_CHANGED;
  if (context.clock.getCurrentTime() > alert.expiresAt) return { status: 'awaiting_confirmation', reason: null };

  const t = context.translator.getFixedT(contact.language, 'alert-message');
  return {
    to: contact.phoneNumber,
    text: t('text', { name: account.displayName }),
    statusCallbackUrl: getStatusCallbackUrl(context, alert.id),
  };
}

/** Returns null when job is obsolete. */
async function prepareAttempt(
  context: ServerContext,
  executor: Executor,
  job: AlertJob,
): Promise<{ alert: AlertRow; message: SmsMessage | AlertState } | null> {
  const alert = await findAlertRow(executor, job.alertId);
  if (alert?.status !== 'scheduled' || alert.scheduleId !== job.scheduleId) return null;
  const owner = await loadAccount(context, executor, alert.userId);
  return { alert, message: recheckAlert(context, alert, owner.account, await getContactList(executor, owner)) };
}

/** Makes one attempt. A rejection causes a retry, also after a timeout: a duplicate alert is better than none. */
export async function deliverAlert(context: ServerContext, job: AlertJob, isLastAttempt: boolean): Promise<void> {
  const { database, smsSender, logger } = context;
  // With one connection for all reads, the alert waits behind queued requests only once.
  const attempt = await database.connection().execute((connection) => prepareAttempt(context, connection, job));
  if (attempt === null) return;

  const { alert, message } = attempt;
  const { id, userId } = alert;
  const endAlert = (state: AlertState) => updateAlerts(database, { userId, id, status: 'scheduled' }, state);
  if ('status' in message) return endAlert(message);

  const result = await smsSender.sendSms(message).catch(async (error: unknown) => {
    if (isLastAttempt) await endAlert({ status: 'failed', reason: 'provider_error' });
    throw error;
  });
  if (result.isAccepted) return recordDeliveryStatus(context, id, 'accepted');
  logger.error({ alertId: id, providerCode: result.providerCode }, 'alert rejected by the SMS provider');
  await endAlert({ status: 'failed', reason: result.reason });
}
