import type { Ports } from '../../ports/ports';

/** Their key and index are in the account's storage, which is deleted with them. */
export function removeAttachmentFiles({ privateFiles }: Ports, userId: string): Promise<void> {
  return privateFiles.deleteAllFiles(userId);
}
