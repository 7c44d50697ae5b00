import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PDF_PAGE, type ExportDirectory } from '../../ports/data-export-ports';
import { deleteIfPresent } from '../attachments/temporary-media';

const EXPORTS_DIRECTORY_NAME = 'exports';
/** Where expo-print writes. */
const PRINT_DIRECTORY_NAME = 'Print';

const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const ZIP_TYPE = { mimeType: 'application/zip', UTI: 'public.zip-archive' };

/** Removes the files that a killed process left behind. */
export function deleteLeftoverExports(): void {
  for (const name of [EXPORTS_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) deleteIfPresent(new Directory(Paths.cache, name));
}

export function createNativeExportDirectory(): ExportDirectory {
  const directory = new Directory(Paths.cache, EXPORTS_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return {
    createFile(fileName) {
      const file = new File(directory, fileName);
      file.create();
      return file.open(FileMode.WriteOnly);
    },

    // iOS takes its margins from this call, and Android from the document's @page rule.
    // Without textZoom, Android would apply the system font size, and text would leave its ruled lines.
    async printPdf(fileName, html) {
      const { width, height, margin } = PDF_PAGE;
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
      try {
        await new File(uri).move(new File(directory, fileName));
      } finally {
        deleteIfPresent(new File(uri));
      }
    },

    shareFile: (fileName) =>
      shareAsync(new File(directory, fileName).uri, fileName.endsWith('.pdf') ? PDF_TYPE : ZIP_TYPE),
    deleteFiles: () => deleteIfPresent(directory),
  };
}
