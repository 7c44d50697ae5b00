import { isPastRestoreDeadline, type Account, type DeletionMode } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { ServerContext } from '../../server-context.ts';
import { loadAccount, lockUser, setAccountState } from '../account/account-repository.ts';
import { verifyPin, type PinAttempt } from '../app-lock/verify-pin.ts';
import { endAllDeviceSessions } from '../auth/device-sessions.ts';
import { determineConsentState, revokeConsentOfDeletedParent } from '../consent/consent-service.ts';
import { updateAlerts } from '../contacts/alert-repository.ts';
import { purgeAccount } from './purge-account.ts';

function markAccountDeleted(context: ServerContext, userId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const { account } = await loadAccount(context, transaction, userId);
    // A repeated request must not postpone the purge.
    if (account.state !== 'deleted') await setAccountState(context, transaction, userId, 'deleted');
    await endAllDeviceSessions(transaction, userId);
    await revokeConsentOfDeletedParent(context, transaction, userId);
    for (const status of ['scheduled', 'awaiting_confirmation'] as const) {
      await updateAlerts(transaction, { userId, status }, { status: 'cancelled', reason: 'settings_changed' });
    }
  });
}

export async function deleteAccount(context: ServerContext, attempt: PinAttempt, mode: DeletionMode): Promise<void> {
  await verifyPin(context, attempt);
  if (mode === 'erase') await purgeAccount(context, attempt.userId);
  else await markAccountDeleted(context, attempt.userId);
}

/** Restoring an account that is not deleted changes nothing, so a retry is harmless. */
export async function restoreAccount(context: ServerContext, attempt: PinAttempt): Promise<Account> {
  const { userId } = attempt;
  await verifyPin(context, attempt);
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const { account } = await loadAccount(context, transaction, userId);
    if (account.state !== 'deleted') return account;
    if (isPastRestoreDeadline(account, context.clock.getCurrentTime())) {
      throw new AppError(
        'restore_deadline_passed',
        `The restore period after deletedAt=${account.deletedAt} has ended`,
      );
    }
    const state = await determineConsentState(context, transaction, account);
    await setAccountState(context, transaction, userId, state);
    return { ...account, state, deletedAt: null };
  });
}
