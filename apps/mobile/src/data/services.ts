import type { QueryClient } from '@tanstack/react-query';
import type { Region } from '@wellness/domain';
import type { Ports } from '../ports/ports';
import type { ApiClient } from './api/api-client';
import type { SessionManager } from './session/session-manager';
import type { ValueStore } from './values/value-store';

export interface Services extends Ports {
  apiUrlByRegion: Record<Region, string>;
  /** A client without credentials, for sign-in and for links. */
  getPublicApiClient: (region: Region) => ApiClient;
  deviceValues: ValueStore;
  queryClient: QueryClient;
  sessionManager: SessionManager;
}
