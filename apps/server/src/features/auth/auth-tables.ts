interface DeviceSessionTable {
  id: string;
  userId: string;
  encryptedDeviceName: Buffer;
  /** The number of rotations so far. Each refresh token carries the value at which it was issued. */
  refreshCount: number;
  createdAt: Date;
  refreshedAt: Date;
  expiresAt: Date;
}

interface EmailCodeTable {
  emailHash: Buffer;
  purpose: string;
  /** Null in a row that only counts attempts for an address that requested no code. */
  codeHash: Buffer | null;
  attemptCount: number;
  isUsed: boolean;
  expiresAt: Date;
}

export interface AuthTables {
  deviceSessions: DeviceSessionTable;
  emailCodes: EmailCodeTable;
}
