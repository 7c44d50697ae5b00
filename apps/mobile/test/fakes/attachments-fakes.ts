import type { AttachmentsPorts } from '../../src/ports/attachments-ports';

export function createFakeAttachmentsPorts() {
  return {} satisfies AttachmentsPorts;
}
