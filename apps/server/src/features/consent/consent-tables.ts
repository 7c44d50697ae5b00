import type { ConsentStatus, Language } from '@wellness/domain';
import type { GeneratedAlways } from 'kysely';

/** One row per address that a child has asked. */
interface ConsentLinkTable {
  id: string;
  childId: string;
  /** Null until the first approval. */
  parentId: string | null;
  /** Encrypted with the child's data key. */
  encryptedParentEmail: Buffer;
  language: Language;
  status: ConsentStatus;
  requestedAt: Date;
  /** Set when the child readdresses the request or turns 18. A child has at most one link without it. */
  endedAt: Date | null;
}

interface ConsentTokenTable {
  tokenHash: Buffer;
  linkId: string;
  expiresAt: Date;
  usedAt: Date | null;
}

/** Append-only proof of consent. */
interface ConsentDecisionTable {
  sequenceNumber: GeneratedAlways<number>;
  childId: string;
  linkId: string;
  decision: Exclude<ConsentStatus, 'requested'>;
  method: 'email_link_in_browser' | 'email_link_in_app' | 'parent_page' | 'parent_dashboard' | 'account_deletion';
  dataConsentVersion: number;
  decidedAt: Date;
}

export interface ConsentTables {
  consentLinks: ConsentLinkTable;
  consentTokens: ConsentTokenTable;
  consentDecisions: ConsentDecisionTable;
}
