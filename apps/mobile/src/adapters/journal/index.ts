import type { JournalPorts } from '../../ports/journal-ports';
import { skiaViewCapture } from './skia-view-capture';

export function createNativeJournalPorts(): JournalPorts {
  return { viewCapture: skiaViewCapture };
}
