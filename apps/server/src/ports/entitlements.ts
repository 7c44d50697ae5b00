import type { Database, Executor } from '../database/database.ts';

export type Entitlement = Database['entitlements'];

type EntitlementFilter = Pick<Entitlement, 'source' | 'sourceId'> & Partial<Pick<Entitlement, 'userId' | 'name'>>;

export interface Entitlements {
  /** True while an unexpired grant from any source exists. executor may belong to any user. */
  hasEntitlement(executor: Executor, userId: string, name: Entitlement['name']): Promise<boolean>;
  /** Granting the same userId, name, source and sourceId again replaces expiresAt. */
  grantEntitlement(executor: Executor, entitlement: Entitlement): Promise<void>;
  /** Deletes every grant that matches filter. */
  revokeEntitlement(executor: Executor, filter: EntitlementFilter): Promise<void>;
}
