import type { AttachmentsPorts } from '@wellness/mobile/src/ports/attachments-ports';

export function createPreviewAttachmentsPorts(): AttachmentsPorts {
  return {};
}
