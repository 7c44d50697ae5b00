import type { DataExportPorts } from '../../src/ports/data-export-ports';

export function createFakeDataExportPorts() {
  return {} satisfies DataExportPorts;
}
