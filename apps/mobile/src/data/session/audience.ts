import type { Role } from '@wellness/domain';
import type { SessionState } from './session-state';

/** Selects the part of the app that is open: the role of an active account, otherwise the reason that none applies. */
export type Audience = Role | 'pending_consent' | 'deleted' | 'signed_out' | 'storage_failed';

export function getAudience(state: SessionState): Audience {
  if (state.status === 'storage_failed') return 'storage_failed';
  if (state.status !== 'signed_in') return 'signed_out';
  return state.account.state === 'active' ? state.account.role : state.account.state;
}
