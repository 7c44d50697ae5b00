import type { JournalEditorPorts } from '../../ports/journal-editor-ports';

export function createNativeJournalEditorPorts(): JournalEditorPorts {
  return {};
}
