import type { DataImportPorts } from '../../src/ports/data-import-ports';

export function createFakeDataImportPorts() {
  return {} satisfies DataImportPorts;
}
