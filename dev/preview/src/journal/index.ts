import type { JournalPorts } from '@wellness/mobile/src/ports/journal-ports';
import { createBrowserViewCapture } from './browser-view-capture';

/** On a phone, a line that mixes fonts keeps its lineHeight, and a scroll indicator takes no width. */
const PHONE_LAYOUT_CSS = `
  [data-testid='ruled-text'] span { line-height: 0 !important; }
  [data-testid='book-page'] * { scrollbar-width: none; }
`;

export function createPreviewJournalPorts(): JournalPorts {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_LAYOUT_CSS }));
  return { viewCapture: createBrowserViewCapture() };
}
