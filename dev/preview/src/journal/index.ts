import type { JournalPorts } from '@wellness/mobile/src/ports/journal-ports';

export function createPreviewJournalPorts(): JournalPorts {
  return {};
}
