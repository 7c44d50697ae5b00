import type { DataImportPorts } from '../../ports/data-import-ports';
import { nativeDocumentPicker } from './native-document-picker';

export function createNativeDataImportPorts(): DataImportPorts {
  // A killed process can have left a copy.
  nativeDocumentPicker.deleteCopies();
  return { documentPicker: nativeDocumentPicker };
}
