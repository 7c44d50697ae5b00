import { findAccountByEmail } from '@wellness/server/src/features/account/account-repository.ts';
import type { ServerContext } from '@wellness/server/src/server-context.ts';
import { seedParents } from './parents.ts';
import { createSampleAccount, type SampleAccountOptions } from './sample-account.ts';
import { seedSharing } from './sharing.ts';

interface DemoAccount {
  email: string;
  description: string;
  options: SampleAccountOptions;
}

export const DEMO_ACCOUNTS: Record<'teen' | 'student' | 'parent' | 'supporter', DemoAccount> = {
  teen: {
    email: 'teen@example.test',
    description: 'Aarav, 16, free plan',
    options: { displayName: 'Aarav', age: 16 },
  },
  student: {
    email: 'student@example.test',
    description: 'Meera, 19, Premium, with 90 days of history',
    options: { displayName: 'Meera', age: 19, entitlements: ['premium', 'shared_journals'], hasHistory: true },
  },
  parent: {
    email: 'parent@example.test',
    description: "Lakshmi, Aarav's parent",
    options: { displayName: 'Lakshmi', role: 'parent' },
  },
  supporter: {
    email: 'supporter@example.test',
    description: 'Paati, who shares a book with Meera',
    options: { displayName: 'Paati', role: 'supporter', age: 71 },
  },
};

async function findOrCreateAccount(context: ServerContext, { email, options }: DemoAccount) {
  const existingAccount = await findAccountByEmail(context, context.database, email);
  if (existingAccount) return { account: existingAccount, isNew: false };
  // The developer's time zone, so that the seeded history ends on the date that their device shows.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { account: await createSampleAccount(context, { ...options, email, timeZone }), isNew: true };
}

/** Leaves existing demo accounts unchanged. */
export async function seedDemoAccounts(context: ServerContext): Promise<void> {
  const student = await findOrCreateAccount(context, DEMO_ACCOUNTS.student);
  const supporter = await findOrCreateAccount(context, DEMO_ACCOUNTS.supporter);
  if (student.isNew) await seedSharing(context, { student: student.account, supporter: supporter.account });
  const child = await findOrCreateAccount(context, DEMO_ACCOUNTS.teen);
  const parent = await findOrCreateAccount(context, DEMO_ACCOUNTS.parent);
  if (child.isNew || parent.isNew) await seedParents(context, { parent: parent.account, child: child.account });
}
