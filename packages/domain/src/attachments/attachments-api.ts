/**
 * The bytes travel outside this type: PUT /v1/attachments/:attachmentId uploads them, and
 * GET /v1/attachments/:attachmentId?authorId= downloads them.
 */
export interface AttachmentsApi {
  /** The attachments that the caller's records name and the server does not hold. */
  'GET /v1/attachments/missing': { response: { attachmentIds: string[] } };
}

export const ATTACHMENTS_ERROR_STATUS = {
  attachment_not_found: 404,
  attachment_quota_exceeded: 413,
  attachment_type_unsupported: 415,
} as const;
