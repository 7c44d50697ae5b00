import { ApiError } from '../../data/api/api-error';
import { CorruptAttachmentError } from './attachment-files';

export type AttachmentFailure = 'offline' | 'notUploaded' | 'corrupt' | 'unknown';

export function getAttachmentFailure(error: unknown): AttachmentFailure {
  if (error instanceof CorruptAttachmentError) return 'corrupt';
  if (!(error instanceof ApiError)) return 'unknown';
  if (error.code === 'network_unavailable') return 'offline';
  return error.code === 'attachment_not_found' ? 'notUploaded' : 'unknown';
}
