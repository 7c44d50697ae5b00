interface CrisisEventTable {
  userId: string;
  id: string;
  /** A CrisisReport. */
  encryptedReport: Buffer;
  notified: boolean;
  createdAt: Date;
  windowEndsAt: Date;
}

/** Refers to no user or event, so yearly totals outlive accounts. */
interface CrisisReferralTable {
  year: number;
  /** The subdivisionCode of a US user, otherwise the countryCode. */
  jurisdiction: string;
  source: 'chat' | 'other';
  referralCount: number;
}

export interface CrisisTables {
  crisisEvents: CrisisEventTable;
  crisisReferrals: CrisisReferralTable;
}
