import type { Account } from '../account/index.ts';
import { DAY_MS, type Instant } from '../time/index.ts';

export const DELETED_ACCOUNT_RETENTION_DAY_COUNT = 30;

export function getRestoreDeadline(deletedAt: Instant | Date): Date {
  return new Date(new Date(deletedAt).getTime() + DELETED_ACCOUNT_RETENTION_DAY_COUNT * DAY_MS);
}

export function isPastRestoreDeadline({ deletedAt }: Pick<Account, 'deletedAt'>, now: Date): boolean {
  return deletedAt !== null && now >= getRestoreDeadline(deletedAt);
}
