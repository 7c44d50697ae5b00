/** The number of writes to one record by each device id. It orders versions without relying on any clock. */
export type VersionVector = Record<string, number>;

export type VersionOrder = 'equal' | 'newer' | 'older' | 'concurrent';

export function incrementVersion(version: VersionVector, deviceId: string): VersionVector {
  return { ...version, [deviceId]: (version[deviceId] ?? 0) + 1 };
}

export function mergeVersions(first: VersionVector, second: VersionVector): VersionVector {
  const merged = { ...first };
  for (const [deviceId, writeCount] of Object.entries(second)) {
    merged[deviceId] = Math.max(writeCount, first[deviceId] ?? 0);
  }
  return merged;
}

function includesVersion(version: VersionVector, other: VersionVector): boolean {
  return Object.entries(other).every(([deviceId, writeCount]) => (version[deviceId] ?? 0) >= writeCount);
}

/** Returns the order of version relative to other. */
export function compareVersions(version: VersionVector, other: VersionVector): VersionOrder {
  const isIncludedInOther = includesVersion(other, version);
  if (includesVersion(version, other)) return isIncludedInOther ? 'equal' : 'newer';
  return isIncludedInOther ? 'older' : 'concurrent';
}
