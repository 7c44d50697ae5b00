import type { DataImportPorts } from '../../ports/data-import-ports';

export function createNativeDataImportPorts(): DataImportPorts {
  return {};
}
