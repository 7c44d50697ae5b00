import { DAY_MS, TRIAL_DAY_COUNT } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { ServerContext } from '../../server-context.ts';
import { listGrants } from './entitlements.ts';

/** The grant stays after it expires, as the record that the account has had its trial. */
export async function startTrial(
  { clock, database, entitlements }: Pick<ServerContext, 'clock' | 'database' | 'entitlements'>,
  userId: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  const trial = (await listGrants(database, userId)).find((grant) => grant.source === 'trial');
  if (trial && new Date(trial.expiresAt) <= now) {
    throw new AppError('trial_already_used', `The trial ended at expiresAt=${trial.expiresAt}`);
  }
  if (trial) return;

  const expiresAt = new Date(now.getTime() + TRIAL_DAY_COUNT * DAY_MS);
  await entitlements.grantEntitlement(database, {
    userId,
    name: 'premium',
    source: 'trial',
    sourceId: 'trial',
    expiresAt,
  });
}
