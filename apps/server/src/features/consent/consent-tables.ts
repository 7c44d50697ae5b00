export interface ConsentTables {}
