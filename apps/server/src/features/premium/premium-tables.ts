interface EntitlementTable {
  userId: string;
  name: 'premium' | 'shared_journals';
  source: 'trial' | 'subscription' | 'school';
  /** Identifies the trial, store purchase or access code within source. */
  sourceId: string;
  expiresAt: Date;
}

export interface PremiumTables {
  entitlements: EntitlementTable;
}
