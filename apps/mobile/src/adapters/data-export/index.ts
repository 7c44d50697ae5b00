import type { DataExportPorts } from '../../ports/data-export-ports';
import { createNativeExportDirectory, deleteLeftoverExports } from './native-export-directory';
import { NativeHtmlPreview } from './native-html-preview';

export function createNativeDataExportPorts(): DataExportPorts {
  deleteLeftoverExports();
  return { createExportDirectory: createNativeExportDirectory, HtmlPreview: NativeHtmlPreview };
}
