import type { DataImportPorts } from '@wellness/mobile/src/ports/data-import-ports';

export function createPreviewDataImportPorts(): DataImportPorts {
  return {};
}
