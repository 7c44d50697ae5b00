interface CrisisEventTable {
  userId: string;
  id: string;
  /** A CrisisReport. */
  encryptedReport: Buffer;
  notified: boolean;
  createdAt: Date;
  windowEndsAt: Date;
}

export interface CrisisTables {
  crisisEvents: CrisisEventTable;
}
