import type { JournalEditorPorts } from '../../src/ports/journal-editor-ports';

export function createFakeJournalEditorPorts() {
  return {} satisfies JournalEditorPorts;
}
