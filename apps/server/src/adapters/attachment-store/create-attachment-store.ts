import type { Environment } from '../../config/environment.ts';
import type { AttachmentStore } from '../../ports/attachment-store.ts';

export function createAttachmentStore(_environment: Environment): AttachmentStore {
  return {};
}
