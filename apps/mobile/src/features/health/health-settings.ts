import { defineValue } from '../../data/values/value-store';

/** Home shows an invitation while the mode is 'undecided'. 'read_write' also saves mindful minutes. */
export type HealthSyncMode = 'undecided' | 'off' | 'read' | 'read_write';

/** Not a synced preference: the permission belongs to this phone. */
export const HEALTH_SYNC_MODE = defineValue<HealthSyncMode>('health/syncMode', 'undecided');

/** Health values exist only in the in-memory query cache, under this prefix. useCachedQuery would store them. */
export const HEALTH_QUERY_KEY = ['health'];
