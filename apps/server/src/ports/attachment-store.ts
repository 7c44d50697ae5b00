export interface AttachmentStore {}
