import type { JournalPorts } from '../../ports/journal-ports';

export function createNativeJournalPorts(): JournalPorts {
  return {};
}
