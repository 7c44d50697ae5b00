export interface AppLockTables {}
