export interface AttachmentsApi {}

export const ATTACHMENTS_ERROR_STATUS = {} as const;
