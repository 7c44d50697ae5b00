export interface DataExportTables {}
