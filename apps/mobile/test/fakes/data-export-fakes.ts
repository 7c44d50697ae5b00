import type { DataExportPorts } from '../../src/ports/data-export-ports';
import { MemoryExportDirectory } from './memory-export-directory';

export function createFakeDataExportPorts() {
  const exportDirectory = new MemoryExportDirectory();
  return { createExportDirectory: () => exportDirectory, HtmlPreview: () => null } satisfies DataExportPorts;
}
