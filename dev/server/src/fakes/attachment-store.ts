import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AttachmentKey, AttachmentStore } from '@wellness/server/src/ports/attachment-store.ts';
import type { FakeOptions } from './fake-options.ts';

/** Keeps each object as a file under dataDirectory. */
export function createFakeAttachmentStore({ dataDirectory }: Pick<FakeOptions, 'dataDirectory'>): AttachmentStore {
  const getUserDirectory = (userId: string) => join(dataDirectory, 'attachments', userId);
  const getFilePath = ({ userId, attachmentId }: AttachmentKey) => join(getUserDirectory(userId), attachmentId);

  return {
    async putObject(key, bytes) {
      await mkdir(getUserDirectory(key.userId), { recursive: true });
      await writeFile(getFilePath(key), bytes);
    },
    getObject: async (key) => (existsSync(getFilePath(key)) ? readFile(getFilePath(key)) : null),
    deleteObject: (key) => rm(getFilePath(key), { force: true }),
    deleteUserObjects: (userId) => rm(getUserDirectory(userId), { recursive: true, force: true }),
  };
}
