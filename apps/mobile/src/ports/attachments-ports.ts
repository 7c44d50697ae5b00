export interface AttachmentsPorts {}
