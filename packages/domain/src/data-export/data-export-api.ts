export interface DataExportApi {}

export const DATA_EXPORT_ERROR_STATUS = {} as const;
