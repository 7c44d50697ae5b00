import type { JournalPorts } from '@wellness/mobile/src/ports/journal-ports';
import { createBrowserViewCapture } from './browser-view-capture';
import './ruled-text.css';

export function createPreviewJournalPorts(): JournalPorts {
  return { viewCapture: createBrowserViewCapture() };
}
