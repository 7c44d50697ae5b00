import type { AttachmentsPorts } from '../../ports/attachments-ports';

export function createNativeAttachmentsPorts(): AttachmentsPorts {
  return {};
}
