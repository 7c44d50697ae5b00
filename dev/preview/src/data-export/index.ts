import type { DataExportPorts } from '@wellness/mobile/src/ports/data-export-ports';

export function createPreviewDataExportPorts(): DataExportPorts {
  return {};
}
