import { REGIONS, type Account, type Region } from '@wellness/domain';
import { AppError } from '@wellness/server/src/app-error.ts';
import { findAccountByEmail } from '@wellness/server/src/features/account/account-repository.ts';
import { requireEmail } from '@wellness/server/src/features/auth/email-codes.ts';
import Joi from 'joi';
import type { RegionalServer } from '../regional-server.ts';
import type { MessageStore } from './message-store.ts';

export interface InboxContext {
  inbox: MessageStore;
  serverByRegion: Record<Region, RegionalServer>;
}

export interface AccountSelector {
  email: string;
  /** Defaults to the first region in which email has an account. */
  region?: Region;
}

export const accountSelectorKeys = {
  email: Joi.string(),
  region: Joi.string()
    .valid(...REGIONS)
    .optional(),
};

/** Resolves to the account, with the context and fakes of its region. */
export async function locateAccount(
  { serverByRegion }: InboxContext,
  { email, region }: AccountSelector,
): Promise<Pick<RegionalServer, 'context' | 'fakes'> & { account: Account }> {
  for (const { context, fakes } of region ? [serverByRegion[region]] : Object.values(serverByRegion)) {
    const account = await findAccountByEmail(context, context.database, requireEmail(email));
    if (account) return { context, fakes, account };
  }
  throw new AppError('not_found', `No account has email=${email}`);
}
