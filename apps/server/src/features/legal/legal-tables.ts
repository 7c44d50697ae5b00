export interface LegalTables {}
