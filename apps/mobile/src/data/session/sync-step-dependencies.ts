import type { Ports } from '../../ports/ports';
import type { AccountServices } from './session-state';

/** What a feature receives to create its step of the sync engine. */
export type SyncStepDependencies = Ports & Omit<AccountServices, 'syncEngine'>;
