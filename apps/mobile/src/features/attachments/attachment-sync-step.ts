import { hasErrorCode } from '../../data/api/api-error';
import type { SyncStep } from '../../data/sync/sync-step';
import { readLocalFile, TRANSFER_TIMEOUT_MS, type AttachmentDependencies } from './attachment-files';
import { collectFiles } from './collect-files';
import {
  isFileUnsynced,
  listAllIndexedFiles,
  listIndexedFiles,
  updateIndexedFiles,
  type IndexedFile,
  type UploadStatus,
} from './file-index';

/** Resolves to the file's next status. Rejects when a retry can succeed. */
async function uploadFile(dependencies: AttachmentDependencies, id: string): Promise<UploadStatus> {
  const body = await readLocalFile(dependencies, id);
  if (body === null) return 'rejected';
  try {
    await dependencies.apiClient.sendRawRequest({
      method: 'PUT',
      path: `/v1/attachments/${id}`,
      headers: { 'content-type': 'application/octet-stream' },
      body,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    return 'uploaded';
  } catch (error) {
    if (hasErrorCode(error, 'attachment_quota_exceeded')) return 'over_quota';
    if (hasErrorCode(error, 'attachment_type_unsupported', 'request_too_large')) return 'rejected';
    // The record changed on the server since the last pull. The next sync moves or collects the file.
    if (hasErrorCode(error, 'attachment_not_found')) return 'pending';
    throw error;
  }
}

export function createAttachmentSyncStep(dependencies: AttachmentDependencies): SyncStep {
  const { accountValues, recordStore, apiClient } = dependencies;
  let hasVerifiedAllFiles = false;

  /** Retries files that were over the quota, and replaces any that the server has lost or collected. */
  async function queueMissingFiles(): Promise<void> {
    const files = listIndexedFiles(accountValues, 'uploaded', 'over_quota');
    if (files.length === 0) return;
    const missingIds = new Set((await apiClient.request('GET /v1/attachments/missing')).attachmentIds);
    const missingFiles = files.filter(({ id }) => missingIds.has(id));
    updateIndexedFiles(accountValues, missingFiles, { status: 'pending' });
  }

  async function uploadPendingFiles(): Promise<void> {
    let status: UploadStatus = 'pending';
    for (const file of listIndexedFiles(accountValues, 'pending')) {
      if (recordStore.findKey(file.recordId)?.syncStatus !== 'synced') continue;
      // Past the quota, sending the remaining files would only use up mobile data.
      if (status !== 'over_quota') status = await uploadFile(dependencies, file.id);
      updateIndexedFiles(accountValues, [file], { status });
    }
  }

  /** Reads no record, so a routine sync stays cheap with thousands of files. */
  function needsVerification({ status, recordId }: IndexedFile): boolean {
    const recordState = recordStore.findKey(recordId)?.state ?? 'deleted';
    return !hasVerifiedAllFiles || status !== 'uploaded' || recordState === 'deleted';
  }

  return {
    async run() {
      try {
        await collectFiles(dependencies, listAllIndexedFiles(accountValues).filter(needsVerification));
      } finally {
        // One unreadable record stops the collection. It must not stop the backup of other records' files.
        if (!hasVerifiedAllFiles) await queueMissingFiles();
        hasVerifiedAllFiles = true;
        await uploadPendingFiles();
      }
    },

    countPending: () => listAllIndexedFiles(accountValues).filter(isFileUnsynced).length,
  };
}
