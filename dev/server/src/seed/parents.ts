import type { Account } from '@wellness/domain';
import type { ServerContext } from '@wellness/server/src/server-context.ts';

/** Links parent to child with approved consent. */
export async function seedParents(
  _context: ServerContext,
  _family: { parent: Account; child: Account },
): Promise<void> {}
