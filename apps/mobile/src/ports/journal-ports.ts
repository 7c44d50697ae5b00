export interface JournalPorts {}
