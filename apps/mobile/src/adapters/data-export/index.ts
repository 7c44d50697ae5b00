import type { DataExportPorts } from '../../ports/data-export-ports';

export function createNativeDataExportPorts(): DataExportPorts {
  return {};
}
