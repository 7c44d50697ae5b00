import type { JournalPorts } from '../../src/ports/journal-ports';

export function createFakeJournalPorts() {
  return {} satisfies JournalPorts;
}
