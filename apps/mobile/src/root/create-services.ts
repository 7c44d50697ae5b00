import type { Region } from '@wellness/domain';
import { createApiClient } from '../data/api/api-client';
import { createQueryClient } from '../data/api/query-client';
import { createTransport } from '../data/api/transport';
import type { Services } from '../data/services';
import { createDeviceStorage } from '../data/session/device-storage';
import { createSessionManager } from '../data/session/session-manager';
import { createValueStore } from '../data/values/value-store';
import { removeAttachmentFiles } from '../features/attachments/remove-attachment-files';
import type { Ports } from '../ports/ports';
import { createAccountServices } from './create-account-services';

export function createServices(ports: Ports, apiUrlByRegion: Record<Region, string>): Services {
  const deviceStorage = createDeviceStorage(ports.storageProvider);
  const queryClient = createQueryClient();

  return {
    ...ports,
    apiUrlByRegion,
    queryClient,
    deviceValues: createValueStore(deviceStorage),
    getPublicApiClient: (region) => createApiClient(createTransport(apiUrlByRegion[region], ports.fetch)),
    sessionManager: createSessionManager({
      ports,
      apiUrlByRegion,
      deviceStorage,
      createAccountServices: (base) => createAccountServices(ports, queryClient, base),
      removeAccountFiles: (userId) => removeAttachmentFiles(ports, userId),
      async onSessionClosed() {
        queryClient.clear();
        // The next person to use a shared phone must not receive this account's reminders or timers.
        await ports.localNotifications.cancelAllNotifications();
      },
    }),
  };
}
