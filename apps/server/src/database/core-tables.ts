interface DataKeyTable {
  /** The id of a user or a book. */
  ownerId: string;
  masterKeyVersion: number;
  wrappedKey: Buffer;
}

interface RateLimitCounterTable {
  keyHash: Buffer;
  count: number;
  expiresAt: Date;
}

export interface CoreTables {
  dataKeys: DataKeyTable;
  rateLimitCounters: RateLimitCounterTable;
}
