export interface DeletionTables {}
