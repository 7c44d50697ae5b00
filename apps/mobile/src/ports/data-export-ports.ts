export interface DataExportPorts {}
