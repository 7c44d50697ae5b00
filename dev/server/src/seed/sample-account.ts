import { randomUUID } from 'node:crypto';
import {
  DATA_CONSENT_VERSION,
  DAY_MS,
  type Account,
  type BirthDate,
  type CountryCode,
  type Region,
} from '@wellness/domain';
import { createAccount, type NewAccount } from '@wellness/server/src/features/account/account-repository.ts';
import type { Entitlement } from '@wellness/server/src/ports/entitlements.ts';
import type { ServerContext } from '@wellness/server/src/server-context.ts';
import { seedHistory } from './history.ts';

const ENTITLEMENT_DURATION_MS = 365 * DAY_MS;
const DEFAULT_COUNTRY_CODE_BY_REGION: Record<Region, CountryCode> = { in: 'IN', eu: 'GB', us: 'US' };

export interface SampleAccountOptions extends Partial<NewAccount> {
  age?: number;
  entitlements?: Entitlement['name'][];
  hasHistory?: boolean;
}

/** Puts the last birthday six months back, so the age is the same in every time zone. */
function getBirthDate(age: number, now: Date): BirthDate {
  const date = new Date(Date.UTC(now.getUTCFullYear() - age, now.getUTCMonth() - 6));
  return { birthYear: date.getUTCFullYear(), birthMonth: date.getUTCMonth() + 1 };
}

export async function grantSampleEntitlement(
  { database, entitlements, clock }: ServerContext,
  userId: string,
  name: Entitlement['name'],
): Promise<void> {
  const expiresAt = new Date(clock.getCurrentTime().getTime() + ENTITLEMENT_DURATION_MS);
  await entitlements.grantEntitlement(database, {
    userId,
    name,
    source: 'subscription',
    sourceId: 'sample',
    expiresAt,
  });
}

/** Creates an account without sign-up, for demo data and tests. */
export async function createSampleAccount(
  context: ServerContext,
  { age = 19, entitlements = [], hasHistory = false, ...overrides }: SampleAccountOptions = {},
): Promise<Account> {
  const countryCode = overrides.countryCode ?? DEFAULT_COUNTRY_CODE_BY_REGION[context.region];
  const birthDate =
    overrides.role === 'parent'
      ? { birthYear: null, birthMonth: null }
      : getBirthDate(age, context.clock.getCurrentTime());
  const account = await context.database.transaction().execute((transaction) =>
    createAccount(context, transaction, {
      email: `user-${randomUUID().slice(0, 13)}@example.test`,
      displayName: 'Meera',
      role: 'youth',
      state: 'active',
      ...birthDate,
      countryCode,
      subdivisionCode: countryCode === 'US' ? 'US-CA' : null,
      language: 'en',
      timeZone: 'Asia/Kolkata',
      dataConsentVersion: DATA_CONSENT_VERSION,
      ...overrides,
    }),
  );
  for (const name of entitlements) await grantSampleEntitlement(context, account.id, name);
  if (hasHistory) await seedHistory(context, account);
  return account;
}
