import type { Attachment } from '@wellness/domain';
import { throwIfAborted, type TaskControl } from '../../../data/task-control';
import type { AttachmentDependencies, AttachmentOwner } from '../../attachments/attachment-files';
import { renderDrawingSvg } from '../documents/drawing-svg';
import { findAttachmentBytes } from '../find-attachment-bytes';
import type { ZipWriter } from './zip-writer';

const EXTENSION_BY_KIND = { photo: 'jpg', drawing: 'json', voice: 'm4a' };

/** By attachment id, because a revision can name the same file as its entry. */
export type AttachmentIndex = Map<string, { owner: AttachmentOwner; attachment: Attachment }>;

export function indexAttachments(
  index: AttachmentIndex,
  { id, authorId }: AttachmentOwner,
  attachments: readonly Attachment[],
): void {
  for (const attachment of attachments) index.set(attachment.id, { owner: { id, authorId }, attachment });
}

/** Holds one file in memory at a time. Resolves to the ids of those that could not be read. */
export async function writeAttachments(
  dependencies: AttachmentDependencies,
  zip: ZipWriter,
  index: AttachmentIndex,
  control: TaskControl,
): Promise<string[]> {
  const missingIds: string[] = [];
  for (const [position, { owner, attachment }] of [...index.values()].entries()) {
    throwIfAborted(control);
    control.reportProgress(position / index.size);
    const bytes = await findAttachmentBytes(dependencies, owner, attachment);
    if (bytes === null) {
      missingIds.push(attachment.id);
      continue;
    }
    await zip.addFile(`attachments/${attachment.id}.${EXTENSION_BY_KIND[attachment.kind]}`, bytes);
    const svg = attachment.kind === 'drawing' ? renderDrawingSvg(bytes) : null;
    if (svg !== null) await zip.addFile(`attachments/${attachment.id}.svg`, svg.source);
  }
  return missingIds;
}
