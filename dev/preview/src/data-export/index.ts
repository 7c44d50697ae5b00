import type { DataExportPorts, ExportDirectory } from '@wellness/mobile/src/ports/data-export-ports';
import { readPreviewSetting, recordPreviewEvent } from '../preview-controls';
import { IframeHtmlPreview } from './iframe-html-preview';

function simulateDiskWrite(): Promise<void> {
  const result = readPreviewSetting<'written' | 'disk_full' | 'pending'>('exportWriteResult', 'written');
  if (result === 'pending') return new Promise(() => undefined);
  return result === 'written' ? Promise.resolve() : Promise.reject(new Error('No space left on device'));
}

/** Sharing downloads the file. A page cannot print to a file, so a PDF is downloaded as its HTML. */
function createExportDirectory(): ExportDirectory {
  const fileByName = new Map<string, File>();
  return {
    createFile(fileName) {
      const parts: BlobPart[] = [];
      return {
        writeBytes: (bytes) => simulateDiskWrite().then(() => void parts.push(bytes.slice())),
        close: () => void fileByName.set(fileName, new File(parts, fileName)),
      };
    },

    async printPdf(fileName, html) {
      await simulateDiskWrite();
      fileByName.set(fileName, new File([html], `${fileName}.html`));
      recordPreviewEvent('printPdf', { fileName, html });
    },

    shareFile(fileName) {
      const file = fileByName.get(fileName);
      if (file === undefined) return Promise.reject(new Error(`No file with fileName=${fileName}`));
      Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name }).click();
      return Promise.resolve();
    },

    deleteFiles: () => fileByName.clear(),
  };
}

export function createPreviewDataExportPorts(): DataExportPorts {
  return { createExportDirectory, HtmlPreview: IframeHtmlPreview };
}
