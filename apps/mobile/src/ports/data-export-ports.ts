import type { ComponentType } from 'react';

/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 36 } as const;

/** The width of a page in CSS pixels. */
export const PDF_PAGE_CSS_WIDTH = 794;

export interface ExportFileWriter {
  /** Appends bytes. Rejects when the disk is full. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): void;
}

/** A temporary directory in the app's private cache. A file leaves it only through the share sheet. */
export interface ExportDirectory {
  createFile(fileName: string): ExportFileWriter;
  /** html must inline its fonts and images. */
  printPdf(fileName: string, html: string): Promise<void>;
  /** Resolves when the share sheet closes. On Android the receiving app can still be reading the file then. */
  shareFile(fileName: string): Promise<void>;
  deleteFiles(): void;
}

export interface HtmlPreviewProps {
  html: string;
  label: string;
}

export interface DataExportPorts {
  /** Each call gives a separate directory, so deleting one export never affects another. */
  createExportDirectory: () => ExportDirectory;
  /** Fills its parent with one page of html, scaled to fit. It runs no script. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
