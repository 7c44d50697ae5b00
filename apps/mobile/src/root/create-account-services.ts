import type { QueryClient } from '@tanstack/react-query';
import { createRecordStore } from '../data/records/record-store';
import type { AccountServices } from '../data/session/session-state';
import { createSyncEngine } from '../data/sync/sync-engine';
import { createValueStore } from '../data/values/value-store';
import { createAttachmentSyncStep } from '../features/attachments/attachment-sync-step';
import { createCrisisEventSyncStep } from '../features/crisis/crisis-event-sync-step';
import type { Ports } from '../ports/ports';

export function createAccountServices(
  ports: Ports,
  queryClient: QueryClient,
  { userId, storage, apiClient }: Pick<AccountServices, 'userId' | 'storage' | 'apiClient'>,
): AccountServices {
  const recordStore = createRecordStore({ storage, clock: ports.clock, random: ports.random, userId });
  const services = { userId, storage, apiClient, recordStore, accountValues: createValueStore(storage) };
  const syncEngine = createSyncEngine({
    recordStore,
    storage,
    apiClient,
    stepsBeforeRecords: [createCrisisEventSyncStep({ ...ports, ...services, queryClient })],
    stepsAfterRecords: [createAttachmentSyncStep({ ...ports, ...services })],
  });
  return { ...services, syncEngine };
}
