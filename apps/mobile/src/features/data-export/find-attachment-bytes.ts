import type { Attachment } from '@wellness/domain';
import { ApiError } from '../../data/api/api-error';
import type { Bytes } from '../../ports/attachments-ports';
import {
  CorruptAttachmentError,
  readAttachmentBytes,
  type AttachmentDependencies,
  type AttachmentOwner,
} from '../attachments/attachment-files';

/** Resolves to null for a file that is damaged, or is not on this phone and cannot be downloaded. */
export async function findAttachmentBytes(
  dependencies: AttachmentDependencies,
  owner: AttachmentOwner,
  attachment: Attachment,
): Promise<Bytes | null> {
  try {
    return await readAttachmentBytes(dependencies, owner, attachment);
  } catch (error) {
    if (error instanceof ApiError || error instanceof CorruptAttachmentError) return null;
    throw error;
  }
}
