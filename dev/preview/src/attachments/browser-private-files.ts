import type { PrivateFiles } from '@wellness/mobile/src/ports/attachments-ports';
import { readPreviewSetting } from '../preview-controls';

const getCacheName = (userId: string) => `attachments/${userId}`;
const openCache = (userId: string) => caches.open(getCacheName(userId));

/** Keeps files in the browser's Cache Storage. */
export const browserPrivateFiles: PrivateFiles = {
  async writeFile(userId, fileName, bytes) {
    if (readPreviewSetting('isDiskFull', false)) throw new Error('No space left on device');
    await (await openCache(userId)).put(`/${fileName}`, new Response(bytes));
  },
  async readFile(userId, fileName) {
    const response = await (await openCache(userId)).match(`/${fileName}`);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  },
  async deleteFile(userId, fileName) {
    await (await openCache(userId)).delete(`/${fileName}`);
  },
  async deleteAllFiles(userId) {
    await caches.delete(getCacheName(userId));
  },
};
