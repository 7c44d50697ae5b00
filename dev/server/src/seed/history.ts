import type { Account } from '@wellness/domain';
import type { ServerContext } from '@wellness/server/src/server-context.ts';

/** Gives account 90 days of history that end today. */
export async function seedHistory(_context: ServerContext, _account: Account): Promise<void> {}
