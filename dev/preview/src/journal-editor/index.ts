import type { JournalEditorPorts } from '@wellness/mobile/src/ports/journal-editor-ports';

export function createPreviewJournalEditorPorts(): JournalEditorPorts {
  return {};
}
