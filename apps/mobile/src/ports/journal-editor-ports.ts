export interface JournalEditorPorts {}
