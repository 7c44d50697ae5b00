export interface DataImportPorts {}
