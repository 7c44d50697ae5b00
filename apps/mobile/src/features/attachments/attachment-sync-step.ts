import type { SyncStepDependencies } from '../../data/session/sync-step-dependencies';
import type { SyncStep } from '../../data/sync/sync-step';

export function createAttachmentSyncStep(_dependencies: SyncStepDependencies): SyncStep {
  return { run: () => Promise.resolve(), countPending: () => 0 };
}
